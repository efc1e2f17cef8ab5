// The command runs in this very process, and the "start" script `exec`s it (but
// for Windows, which has no `exec`), so the signals that npm passes on reach it.
import "./install.js";
import { run } from "./run.js";

run("npm", "run", "--silent", "build");
await import(new URL("../server/dist/main.js", import.meta.url).href);
