import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const processFile = fileURLToPath(new URL("serverProcess.js", import.meta.url));

/** Left to itself, Linux's allocator keeps ever larger freed blocks for reuse. */
const allocatorLimits = {
  MALLOC_MMAP_THRESHOLD_: String(4 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(16 * 2 ** 20),
};

/**
 * Runs the server in a process of its own, and again on the same port whenever
 * that dies, as a crash in native code makes it do. Resolves to the exit code
 * once it has been told to stop, or has failed to start.
 */
export const keepServing = async (args: string[]) => {
  let server: ChildProcess | undefined;
  let isStopping = false;
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => {
      isStopping = true;
      // Windows has no signals, and would end it in mid-request.
      if (process.platform !== "win32") server?.kill(signal);
    });
  }

  for (let env = process.env; ;) {
    let port: number | undefined;
    server = fork(processFile, args, { env: { ...allocatorLimits, ...env } });
    server.once("message", (ready: { port: number }) => (port = ready.port));
    await once(server, "close");
    const { exitCode, signalCode } = server;
    if (isStopping || exitCode === 0) return exitCode ?? 1;
    if (port === undefined && !signalCode) return exitCode ?? 1;
    console.error(`The server crashed (${signalCode ?? exitCode}).`);
    if (port === undefined) return 1;
    env = { ...env, PORT: String(port) };
  }
};
