import assert from "node:assert/strict";
import { test } from "node:test";
import lockFile from "../../../package-lock.json";

/** "A OR B" leaves the choice to us, so it binds only if every choice does. */
const isGpl = (licence: string) =>
  licence.split(" OR ").every((choice) => /\bA?GPL/.test(choice));

test("tells the GPL and AGPL from other licences", () => {
  const licences = [
    "GPL-2.0",
    "(MIT AND AGPL-3.0)",
    "LGPL-3.0",
    "(MIT OR GPL-2.0)",
  ];
  assert.deepEqual(licences.map(isGpl), [true, true, false, false]);
});

test("no dependency is under the GPL or AGPL", () => {
  const offenders = Object.entries(lockFile.packages)
    .filter(([, entry]) => isGpl(String(entry.license)))
    .map(([path]) => path);
  assert.deepEqual(offenders, []);
});
