import { after } from "node:test";
import { createPool } from "@/workers/pool";
import { buildServer } from "../../../scripts/buildServer";
import { inProject } from "../../../scripts/paths";

/** Real worker threads, which stop when the calling test or file ends. */
export const startWorkers = async (size = 2) => {
  await buildServer({ entryPoints: ["src/worker.ts"] });
  const workerFile = inProject("server/dist/worker.js");
  const pool = createPool({ workerFile, size });
  after(pool.close);
  return pool.share(new AbortController().signal);
};
