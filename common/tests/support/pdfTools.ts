import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folder = mkdtempSync(join(tmpdir(), "searchable-"));
afterAll(() => rmSync(folder, { recursive: true }));

const saved = (pdf: Uint8Array) => {
  const file = join(folder, "input.pdf");
  writeFileSync(file, pdf);
  return file;
};

/** Runs one of poppler's programs, which must have nothing to complain of. */
const poppler = (program: string, ...options: string[]) => {
  const { stdout, stderr } = spawnSync(program, options, { maxBuffer: 1e8 });
  expect(String(stderr)).toBe("");
  return stdout;
};

const tidy = (text: Buffer) =>
  String(text)
    .replace(/[\u202a-\u202c]/g, "")
    .replace(/\s+/g, " ")
    .trim();

export const popplerText = (pdf: Uint8Array, password = "") =>
  tidy(poppler("pdftotext", "-upw", password, saved(pdf), "-"));

/** The centre of a word on the page as it is shown, in points. */
export const popplerCentre = (pdf: Uint8Array, word: string) => {
  const page = String(
    poppler("pdftotext", "-bbox", "-cropbox", saved(pdf), "-"),
  );
  const line = page.split("\n").find((each) => each.includes(`>${word}<`));
  const [left, top, right, bottom] = (line?.match(/-?\d+\.\d+/g) ?? []).map(
    Number,
  );
  return [Math.round((left + right) / 2), Math.round((top + bottom) / 2)];
};

export const render = (pdf: Uint8Array, password = "") =>
  poppler("pdftoppm", "-png", "-r", "96", "-upw", password, saved(pdf));

export const pdfjsText = (pdf: Uint8Array, password = "") =>
  tidy(
    execFileSync("node", [
      join(__dirname, "pdfjsText.mjs"),
      saved(pdf),
      password,
    ]),
  );

/** Throws on any error or warning. */
export const qpdf = (pdf: Uint8Array, ...options: string[]) =>
  execFileSync("qpdf", [saved(pdf), ...options]);
