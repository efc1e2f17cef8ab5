import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { before, test } from "node:test";
import { version } from "../../../package.json";
import { buildServer } from "../../../scripts/buildServer";
import { inProject } from "../../../scripts/paths";

const runMain = (args: string[], env = {}) =>
  spawnSync(process.execPath, [inProject("server/dist/main.js"), ...args], {
    encoding: "utf8",
    env,
  });

before(() => buildServer());

test("--version prints the version", () => {
  assert.equal(runMain(["--version"]).stdout, `${version}\n`);
});

test("--help lists the variables", () => {
  assert.match(runMain(["--help"]).stdout, /PORT.*HOST.*MODELS_DIR/s);
});

test("a wrong option or variable stops the start and is named", () => {
  for (const [{ status, stderr }, cause] of [
    [runMain(["--prot"]), /--prot/],
    [runMain([], { PORT: "eighty" }), /PORT/],
  ]) {
    assert.equal(status, 1);
    assert.match(stderr, cause);
  }
});
