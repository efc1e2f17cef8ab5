import { spawn } from "node:child_process";
import { once } from "node:events";
import { buildServer } from "../../../scripts/buildServer";
import { inProject, testModelsDir } from "../../../scripts/paths";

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
export const startServer = async (env: NodeJS.ProcessEnv = {}) => {
  await buildServer();
  const child = spawn(process.execPath, [inProject("server/dist/main.js")], {
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      MODELS_DIR: testModelsDir,
      ...env,
    },
  });
  const exited = once(child, "close");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /Ready at (\S+)\n/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on("data", collect);
    child.stderr.on("data", collect);
    child.on("close", () => reject(new Error(`Server stopped:\n${output}`)));
  });

  return {
    url,
    pid: child.pid,
    /** All that it has printed so far. */
    output: () => output,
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
