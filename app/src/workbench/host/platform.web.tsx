import type { ReadChunk } from "@right-click/workbench/bridge/protocol";
import once from "lodash/once";
import { keepAllTools, readTool } from "@/workbench/host/toolCache";

export { startBrowserWorker as startWorker } from "@/workbench/host/startBrowserWorker";

/** Long enough for the tool that was asked for to have the connection first. */
const HEAD_START_MS = 5000;

/** Unasked, so a failure is not shown: a missing tool is fetched when it is used. */
const keepTheRest = once(() =>
  setTimeout(() => Promise.allSettled([keepAllTools()]), HEAD_START_MS),
);

/** Whoever uses one tool gets them all, so that they work without the server. */
export const readChunk: ReadChunk = (name) => {
  keepTheRest();
  return readTool(name);
};

/** A browser runs workers itself. */
export const WorkbenchHost = () => null;
