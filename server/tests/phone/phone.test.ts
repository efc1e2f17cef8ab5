import assert from "node:assert/strict";
import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { statSync, writeFileSync } from "node:fs";
import { createServer, get } from "node:https";
import { join } from "node:path";
import { after, test } from "node:test";
import { issue, makeAuthority, makeKey } from "@/phone/certificates";
import { preparePhones } from "@/phone/preparePhones";
import { localName, networkAddresses } from "@/phone/thisMachine";
import { banner } from "@/startup/banner";
import { readConfig } from "@/startup/config";
import { emptyHome, temporaryFolder } from "../harness/folders";
import { openRequest } from "../harness/openRequest";
import { assertRefused } from "../harness/replies";
import { startServer } from "../harness/startServer";

const name = localName();
const server = await startServer(
  { ...emptyHome(), WORKERS: "1", SHOW_TOKEN: "1" },
  ["--phone"],
);
after(() => server.stop());
const { port } = new URL(server.url);
const [, token] = /token=(\S+)/.exec(server.output());

/** Calls loopback as if it were `host`, trusting `ca` alone. */
const callSecurely = async (port, host, ca, headers = {}) => {
  const lookup = (_host, _options, found) =>
    found(null, [{ address: "127.0.0.1", family: 4 }]);
  const options = { host, port, ca, headers, lookup, agent: false };
  const [reply] = await once(get({ ...options, path: "/health" }), "response");
  return reply.resume().statusCode;
};

const serveWith = async (tls) => {
  const site = createServer(tls, (_, response) => response.end());
  await once(site.listen(0, "127.0.0.1"), "listening");
  after(() => site.close());
  return site.address().port;
};

const prepare = (env, certificatesFolder = temporaryFolder()) =>
  preparePhones({ ...readConfig(env, true), certificatesFolder });

test("the authority on the trust page is the one printed, and opens HTTPS by name and address", async () => {
  const file = await fetch(`${server.url}/trust/right-click.crt`);
  const authority = new X509Certificate(Buffer.from(await file.arrayBuffer()));
  const digitsIn = (text) => text.replace(/[\s:]/g, "");
  const page = await (await fetch(`${server.url}/trust`)).text();
  for (const text of [page, server.output()])
    assert.ok(digitsIn(text).includes(digitsIn(authority.fingerprint256)));
  assert.ok(!page.includes(token));

  const ca = authority.toString();
  const headers = { authorization: `Bearer ${token}` };
  assert.equal(await callSecurely(port, name, ca, headers), 200);
  assert.equal(await callSecurely(port, "127.0.0.1", ca, headers), 200);
  assert.equal(await callSecurely(port, name, ca), 401);
});

test("over plain HTTP, another device gets only the trust page", async () => {
  const call = (path) => {
    const { request, reply } = openRequest(server.url + path, "GET", {
      host: `${name}:${port}`,
      authorization: `Bearer ${token}`,
    });
    request.end();
    return reply;
  };
  await assertRefused(call("/health"), 403, "forbidden_origin");
  assert.equal((await call("/")).headers.get("location"), "/trust");
});

test("the authority cannot vouch for another name or address", async () => {
  const key = await makeKey();
  const cert = await makeAuthority(key, "desk.local", "192.0.2.7");
  const callAs = async (host) =>
    callSecurely(await serveWith(await issue({ key, cert }, host)), host, cert);
  assert.equal(await callAs("desk.local"), 200);
  for (const host of ["bank.example", "other.local", "127.0.0.1"])
    await assert.rejects(callAs(host), /permitted subtree|UNSPECIFIED/i);
});

test("the server's certificate keeps Apple's and Chrome's rules", async () => {
  const { tls } = await prepare({ HOST: "192.0.2.7" });
  const certificate = new X509Certificate(tls.cert);
  const { validFrom, validTo, subjectAltName, keyUsage } = certificate;
  assert.ok(Date.parse(validTo) - Date.parse(validFrom) < 398 * 86_400_000);
  assert.equal(subjectAltName, "IP Address:192.0.2.7");
  assert.deepEqual(keyUsage, ["1.3.6.1.5.5.7.3.1"]);
});

test("trust outlasts a restart, and by name a change of address", async () => {
  const folder = temporaryFolder();
  const home = await prepare({ HOST: "192.0.2.7" }, folder);
  const again = await prepare({ HOST: "192.0.2.7" }, folder);
  const away = await prepare({ HOST: "198.51.100.9" }, folder);
  const ca = home.trust.authority.toString();
  assert.equal(again.trust.authority.toString(), ca);
  assert.equal(await callSecurely(await serveWith(away.tls), name, ca), 200);
  assert.equal(statSync(join(folder, name, "key.pem")).mode & 0o777, 0o600);
});

test("a certificate of the user's own skips the trust step", async () => {
  const key = await makeKey();
  const cert = await makeAuthority(key, "example.com", "192.0.2.7");
  const own = await issue({ key, cert }, "files.example.com");
  const folder = temporaryFolder();
  const env = { TLS_CERT: join(folder, "c"), TLS_KEY: join(folder, "k") };
  writeFileSync(env.TLS_CERT, own.cert);
  writeFileSync(env.TLS_KEY, own.key);

  const phones = await prepare(env);
  const port = await serveWith(phones.tls);
  assert.equal(await callSecurely(port, "files.example.com", cert), 200);
  const config = readConfig({ ...env, SHOW_TOKEN: "1" }, true);
  const text = banner({ ...config, phones, token: "t" });
  assert.ok(text.includes("https://files.example.com:3000/#pair?token=t"));
  assert.doesNotMatch(text, /trust/);
});

test("the real adapter comes before containers, VPNs and dead links", () => {
  const adapter = (address, mac = "a4:83:e7:00:00:01") => [
    { address, mac, family: "IPv4", internal: false },
  ];
  const [first] = networkAddresses({
    docker0: adapter("172.17.0.1"),
    "vEthernet (WSL)": adapter("192.168.80.1"),
    office: adapter("10.8.0.2", "00:00:00:00:00:00"),
    en5: adapter("169.254.3.4"),
    en0: adapter("192.168.1.20"),
  });
  assert.equal(first, "192.168.1.20");
});
