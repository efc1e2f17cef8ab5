import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { banner } from "@/startup/banner";
import { readConfig } from "@/startup/config";
import { chooseToken } from "@/startup/token";
import { temporaryFolder } from "../harness/folders";

const configWith = (env) => ({
  ...readConfig(env),
  tokenFile: join(temporaryFolder(), "settings", "token"),
});

test("only a loopback server with no proxy goes without a token", async () => {
  const hasToken = async (env) => Boolean(await chooseToken(configWith(env)));
  for (const HOST of ["", "localhost", "127.0.0.1", "::1"])
    assert.equal(await hasToken({ HOST }), false);
  for (const HOST of ["0.0.0.0", "::", "192.0.2.7", "127.0.0.1.example.com"])
    assert.equal(await hasToken({ HOST }), true);
  assert.equal(await hasToken({ PUBLIC_URL: "https://example.com" }), true);
});

test("a token that the server makes is kept, for its owner's eyes only", async () => {
  const config = configWith({ HOST: "0.0.0.0" });
  const token = await chooseToken(config);
  assert.equal(await chooseToken(config), token);
  assert.notEqual(await chooseToken(configWith({ HOST: "0.0.0.0" })), token);
  assert.equal(statSync(config.tokenFile).mode & 0o777, 0o600);
});

test("the pairing links carry the public address and the token", () => {
  const config = readConfig({
    PUBLIC_URL: "https://example.com/",
    SHOW_TOKEN: "1",
  });
  const text = banner({ ...config, token: "a&b" });
  const { searchParams } = new URL(/rightclick:\/\/pair\S+/.exec(text)[0]);
  assert.deepEqual(Object.fromEntries(searchParams), {
    address: "https://example.com",
    token: "a&b",
  });
  assert.ok(text.includes("https://example.com/#pair?token=a%26b"));
});

test("the token is kept out of output that is no terminal", () => {
  const config = readConfig({ HOST: "0.0.0.0" });
  const text = banner({ ...config, token: "open-sesame" });
  assert.doesNotMatch(text, /open-sesame|█/);
  assert.match(text, /SHOW_TOKEN=1/);
});
