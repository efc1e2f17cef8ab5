import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { after } from "node:test";
import { inProject } from "../../../scripts/paths";
import { findNginx } from "../../../scripts/systemPrograms";
import { temporaryFolder } from "./folders";
import { watchOutput } from "./watchOutput";

const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

/** Runs the repository's configuration, without TLS, in front of two servers. */
export const startNginx = async (replicaUrls: string[]) => {
  const folder = temporaryFolder();
  const address = `127.0.0.1:${await freePort()}`;
  const site = readFileSync(inProject("deploy/nginx.conf"), "utf8")
    .replace(
      /127\.0\.0\.1:300(\d)/g,
      (_, number) => new URL(replicaUrls[number - 1]).host,
    )
    .replace("443 ssl", address)
    .replace(/ssl_certificate.*/g, "");
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
    .map((kind) => `${kind}_temp_path ${kind};`)
    .join("\n");
  const file = join(folder, "nginx.conf");
  writeFileSync(
    file,
    `daemon off; pid nginx.pid; error_log stderr notice; events {}
    http { access_log off; ${temporaryPaths} ${site} }`,
  );

  const nginx = spawn(findNginx(), ["-p", folder, "-c", file, "-e", "stderr"]);
  after(() => nginx.kill());
  await watchOutput(nginx).printed(/start worker process/);
  return `http://${address}`;
};
