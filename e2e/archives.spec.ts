import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { TextReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js";
import mapValues from "lodash/mapValues.js";
import { outputOf } from "./support/media";
import { sevenZip } from "./support/sevenZip";
import { expect, test } from "./support/test";

/** Several chunks long, and different in each. */
const LONG = Buffer.from(
  Array.from({ length: 500_000 }, (_, at) => at * at).join(),
);
const TRIP = {
  "Trip/año.txt": "hola",
  "Trip/Deep/long.csv": LONG,
  "Trip/zero": "",
};

const scratch = () => test.info().outputPath();

const zipBy7z = (
  files: typeof TRIP | Record<string, string>,
  ...options: string[]
) => {
  const { status } = sevenZip(
    scratch(),
    files,
    "a",
    ...options,
    "made.zip",
    ...Object.keys(files),
  );
  expect(status).toBe(0);
  return readFileSync(join(scratch(), "made.zip"));
};

/** Rewrites a name, or other bytes, wherever the archive holds them. */
const patch = (zip: Buffer, from: string, to: string) =>
  Buffer.from(zip.toString("latin1").replaceAll(from, to), "latin1");

test("acceptance 10: an encrypted ZIP opens only with its password", async ({
  app,
  page,
}) => {
  const password = page.getByLabel("Password", { exact: true });
  await app.start({ ...TRIP, "Trip/Empty/": "" });
  await app.run("Trip", "Privacy");
  await app.expectAccessible();
  await page.getByRole("button", { name: "Encrypted ZIP" }).click();

  await password.fill("secret1");
  await page.getByLabel("Repeat password").fill("secret12");
  await app.button("Create").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Use at least 8 characters",
    "The passwords do not match",
  ]);
  await app.expectAccessible();
  await password.fill("secret12");
  await app.button("Create").click();
  await expect(app.row("Trip.zip")).toBeVisible();

  const ours = { "ours.zip": await app.readBytes("Trip.zip") };
  expect(sevenZip(scratch(), ours, "l", "-slt", "ours.zip").stdout).toContain(
    "AES-256",
  );
  expect(sevenZip(scratch(), {}, "t", "-pwrong123", "ours.zip").status).toBe(2);
  expect(sevenZip(scratch(), {}, "x", "-psecret12", "ours.zip").status).toBe(0);
  for (const [path, content] of Object.entries(TRIP)) {
    expect(
      readFileSync(join(scratch(), path)).equals(Buffer.from(content)),
    ).toBe(true);
  }

  await app.run("Trip.zip", "Extract");
  await password.fill("wrong123");
  await app.button("OK").click();
  await expect(page.getByText("That is not the password")).toBeVisible();
  expect(await app.list()).toEqual(["Trip", "Trip.zip"]);
  await password.fill("secret12");
  await app.button("OK").click();
  await expect(app.row("Trip-2")).toBeVisible();
  expect(await app.list("Trip-2")).toEqual([
    "Deep",
    "Empty",
    "año.txt",
    "zero",
  ]);
  expect((await app.readBytes("Trip-2/Deep/long.csv")).equals(LONG)).toBe(true);
});

test("Compress makes a ZIP that 7-Zip opens", async ({ app }) => {
  const noise = createHash("shake256", { outputLength: 1.5e6 }).digest();
  await app.start({ "noise.bin": noise, "é.txt": "two" });
  await app.run(["noise.bin", "é.txt"], "Compress");
  await expect(app.row("Archive.zip")).toBeVisible();

  const ours = { "ours.zip": await app.readBytes("Archive.zip") };
  expect(sevenZip(scratch(), ours, "x", "ours.zip").status).toBe(0);
  expect(readFileSync(join(scratch(), "é.txt"), "utf8")).toBe("two");
  expect(readFileSync(join(scratch(), "noise.bin")).equals(noise)).toBe(true);
});

test("Encrypted ZIP in the menu protects a single file", async ({
  app,
  page,
}) => {
  await app.start({ "a.txt": "alpha" });
  await app.run("a.txt", "Encrypted ZIP");
  await page.getByLabel("Password", { exact: true }).fill("secret12");
  await page.getByLabel("Repeat password").fill("secret12");
  await app.button("Create").click();

  const ours = { "ours.zip": await outputOf(app, "a.zip") };
  const open = (password: string) =>
    sevenZip(scratch(), ours, "x", "-so", `-p${password}`, "ours.zip");
  expect(open("wrong123").status).toBe(2);
  expect(open("secret12").stdout).toBe("alpha");
});

for (const options of [["-mem=AES256"], ["-mem=ZipCrypto", "-mm=Deflate64"]]) {
  test(`extracts 7-Zip's ${options.join(" ")}`, async ({ app, page }) => {
    await app.start({ "in.zip": zipBy7z(TRIP, "-psecret12", ...options) });
    await app.run("in.zip", "Extract");
    await page.getByLabel("Password", { exact: true }).fill("secret12");
    await app.button("OK").click();

    await expect(app.row("Trip")).toBeVisible();
    expect(await app.readText("Trip/año.txt")).toBe("hola");
    expect((await app.readBytes("Trip/Deep/long.csv")).equals(LONG)).toBe(true);
  });
}

test("reads the unmarked names of Windows and macOS", async ({ app }) => {
  const plain = zipBy7z({ "WINDOWS.txt": "w", "MAC-OS.txt": "m" });
  const windows = patch(plain, "WINDOWS", "\xb5vila \x82");
  await app.start({ "in.zip": patch(windows, "MAC-OS", "cafe\xcc\x81") });
  await app.run("in.zip", "Extract");

  await expect(app.row("in")).toBeVisible();
  expect(await app.list("in")).toEqual(["café.txt", "Ávila é.txt"]);
});

test("reads Cyrillic names from Windows, and says which links it left out", async ({
  app,
  page,
}) => {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {
    useUnicodeFileNames: false,
  });
  await zip.add("RUSSIAN-NAME.txt", new TextReader("text"));
  await zip.add("latest", new TextReader("elsewhere"), { unixMode: 0o120777 });
  const inCodePage866 = "\x8d\xae\xa2\xeb\xa9 \xe1\xaf\xa8\xe1\xae\xaa";
  await app.start({
    "in.zip": patch(
      Buffer.from(await zip.close()),
      "RUSSIAN-NAME",
      inCodePage866,
    ),
  });
  await app.run("in.zip", "Extract");

  await expect(page.getByRole("alert")).toContainText(/Skipped 1 link.*latest/);
  expect(await app.list("in")).toEqual(["Новый список.txt"]);
});

const littleEndian = (size: number) =>
  Buffer.from(Uint32Array.of(size).buffer).toString("latin1");

/** What to patch in a sound archive, and what Extract then says. */
const faults = {
  "escaping.zip": ["up/b.txt", "../b.txt", "points outside"],
  "flipped.zip": ["a first file", "a first fild", "is damaged"],
  "understated.zip": [littleEndian(70_001), littleEndian(700), "is damaged"],
  "other.zip": ["PK", "pk", "is not a ZIP"],
};

test("a faulty archive says what is wrong and leaves nothing behind", async ({
  app,
  page,
}) => {
  const zip = zipBy7z({
    "a.txt": "a first file",
    "up/b.txt": "b".repeat(70_001),
  });
  await app.start(mapValues(faults, ([from, to]) => patch(zip, from, to)));

  for (const [name, [, , message]] of Object.entries(faults)) {
    await app.run(name, "Extract");
    await expect(page.getByRole("alert")).toContainText(message);
    await app.button("Dismiss").click();
  }
  expect(await app.list()).toEqual(Object.keys(faults).sort());
});
