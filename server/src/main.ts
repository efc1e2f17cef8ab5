#!/usr/bin/env node
import { parseArgs } from "node:util";
import { exitWithError } from "@/startup/exitWithError";
import { help } from "@/startup/help";
import { keepServing } from "@/startup/keepServing";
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
  process.exitCode = await keepServing(values.phone ? ["--phone"] : []);
};

await main().catch(exitWithError);
