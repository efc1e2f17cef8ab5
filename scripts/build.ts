import { buildServer } from "./buildServer";
import { buildWebApp } from "./web/buildWebApp";

await buildServer();
if (!process.argv.includes("--server-only")) await buildWebApp();
