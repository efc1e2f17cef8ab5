import { spawn } from "node:child_process";
import { once } from "node:events";
import { buildServer } from "../../../scripts/buildServer";
import { inProject, testModelsDir } from "../../../scripts/paths";
import { watchOutput } from "./watchOutput";

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export const toForm = (
  file: Uint8Array,
  fields: Record<string, string> = {},
) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set("file", new Blob([new Uint8Array(file)]), "upload");
  return form;
};

/** Builds the real server and starts it on a free loopback port. */
export const startServer = async (
  env: NodeJS.ProcessEnv = {},
  args: string[] = [],
) => {
  await buildServer();
  const child = spawn(
    process.execPath,
    [inProject("server/dist/main.js"), ...args],
    {
      env: {
        ...process.env,
        HOST: "127.0.0.1",
        PORT: "0",
        MODELS_DIR: testModelsDir,
        ...env,
      },
    },
  );
  const exited = once(child, "close");
  const { output, printed } = watchOutput(child);
  const [, url] = await printed(/Ready at (\S+)\n/);

  return {
    url,
    pid: child.pid,
    output,
    printed,
    post: (path: string, file: Uint8Array, fields?: Record<string, string>) =>
      fetch(url + path, { method: "POST", body: toForm(file, fields) }),
    /** Resolves to the exit code. */
    stop: async (signal: NodeJS.Signals = "SIGTERM") => {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
};
