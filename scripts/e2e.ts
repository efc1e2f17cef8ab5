import { buildWebApp } from "./web/buildWebApp";
import { prepareTests } from "./prepareTests";
import { run } from "./run";

await prepareTests();
await buildWebApp();
run("playwright", "test", ...process.argv.slice(2));
