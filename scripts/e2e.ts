import { buildWebApp } from "./buildWebApp";
import { prepareTests } from "./prepareTests";
import { run } from "./run";

await prepareTests();
buildWebApp();
run("playwright", "test", ...process.argv.slice(2));
