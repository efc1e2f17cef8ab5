// One loopback address serves the API and Metro's app, so no token is needed.
import { type ChildProcess, fork, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type IncomingMessage, ServerResponse } from "node:http";
import { createRequire } from "node:module";
import { context } from "esbuild";
import { createProxyServer } from "http-proxy-3";
import { serverBuild } from "./buildServer";
import { openApi } from "./openApi";
import { inProject } from "./paths";

const port = Number(process.env.PORT ?? 3000);
const [apiPort, metroPort] = [port + 1, port + 2];

let server: ChildProcess | undefined;

const restartServer = async () => {
  if (server?.kill("SIGKILL")) await once(server, "close");
  server = fork(inProject("server/dist/serverProcess.js"), {
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(apiPort) },
    execArgv: [],
  });
};

const build = await context({
  ...serverBuild(),
  logLevel: "error",
  plugins: [
    {
      name: "restart",
      setup: ({ onEnd }) =>
        onEnd(({ errors }) =>
          errors.length > 0 ? undefined : restartServer(),
        ),
    },
  ],
});
await build.watch();

const expo = createRequire(inProject("app/package.json")).resolve(
  "expo/bin/cli",
);
const metro = spawn(
  process.execPath,
  [expo, "start", "--localhost", "--port", String(metroPort)],
  {
    cwd: inProject("app"),
    stdio: "inherit",
  },
);
metro.on("close", (code) => process.exit(code));
process.on("SIGTERM", () => metro.kill());

const destination = ({ url = "" }: IncomingMessage) => ({
  target:
    url in openApi.paths
      ? `http://127.0.0.1:${apiPort}`
      : `http://localhost:${metroPort}`,
});
const proxy = createProxyServer().on("error", (_error, _request, reply) => {
  if (reply instanceof ServerResponse && !reply.headersSent)
    reply.writeHead(503, { Refresh: "1" }).end("Starting...");
  else reply.destroy();
});
createServer((request, response) =>
  proxy.web(request, response, destination(request)),
)
  .on("upgrade", (request, socket, head) =>
    proxy.ws(request, socket, head, destination(request)),
  )
  .listen(port, "127.0.0.1", () =>
    console.log(`Develop at http://127.0.0.1:${port}`),
  );
