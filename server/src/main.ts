#!/usr/bin/env node
import { parseArgs } from "node:util";
import { help } from "@/startup/help";
import { readConfig } from "@/startup/config";
import { serve } from "@/startup/serve";
import { version } from "../../package.json";

const main = async () => {
  const { values } = parseArgs({
    options: {
      phone: { type: "boolean" },
      help: { type: "boolean", short: "h" },
      version: { type: "boolean", short: "v" },
    },
  });
  if (values.help) return console.log(help);
  if (values.version) return console.log(version);
  await serve(readConfig(process.env, values.phone));
  // A model's download may still be running.
  process.exit();
};

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
