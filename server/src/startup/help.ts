import { environmentSchema } from "@/startup/config";
import { description, name } from "../../../package.json";

const variables = Object.entries(environmentSchema.shape).map(
  ([variable, schema]) => `  ${variable.padEnd(12)} ${schema.description}`,
);

export const help = `${description}

Usage: ${name} [--help] [--version]

Serves the app and its API from one address. It reads these variables:

${variables.join("\n")}`;
