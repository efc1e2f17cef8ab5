import { environmentSchema } from "@/startup/config";
import { description, name } from "../../../package.json";

const variables = Object.entries(environmentSchema.shape).map(
  ([variable, schema]) => `  ${variable.padEnd(12)} ${schema.description}`,
);

export const help = `${description}

Usage: ${name} [--phone] [--help] [--version]

Serves the app and its API from one address. With --phone, it serves
them to the local network over HTTPS, and prints a code for a phone to scan.

It reads these variables:

${variables.join("\n")}`;
