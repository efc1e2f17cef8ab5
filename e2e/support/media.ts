import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import type { App } from "./driver";

/**
 * Runs a program that is not ours, in a folder where "in" is the input. Gives
 * what it wrote to `output`, or else what it printed. No argument has a space.
 */
export const runOn = (input: Uint8Array, command: string, output?: string) => {
  const cwd = mkdtempSync(join(tmpdir(), "right-click-"));
  try {
    writeFileSync(join(cwd, "in"), input);
    const [program, ...args] = command.split(" ");
    const printed = execFileSync(program, args, {
      cwd,
      maxBuffer: Infinity,
      stdio: "pipe",
    });
    return output ? readFileSync(join(cwd, output)) : printed;
  } finally {
    rmSync(cwd, { recursive: true });
  }
};

export const magick = (args: string, input: Uint8Array = Buffer.of()) =>
  runOn(input, `convert ${args}`);

/** Red, green, blue and white quarters, from the top left, as a PNG. */
export const quarters = (width = 300, height = 200) =>
  magick(
    `( xc:red xc:lime +append ) ( xc:blue xc:white +append ) -append -scale ${width}x${height}! -strip PNG24:-`,
  );

/** As ImageMagick sees it, such as "PNG 300x200". */
export const describeImage = (image: Uint8Array) =>
  String(magick("in -format %m_%wx%h info:", image)).replace("_", " ");

const COLOUR_NAMES = [
  "black",
  "blue",
  "green",
  "cyan",
  "red",
  "pink",
  "yellow",
  "white",
];

/** Anything but a pure colour comes back as its numbers, to fail plainly. */
const nameColour = ([r, g, b, alpha]: Uint8Array) => {
  if (alpha === 0) return "clear";
  const isPure = [r, g, b].every((value) => value < 12 || value > 243);
  if (!isPure || alpha < 255) return [r, g, b, alpha].join();
  return COLOUR_NAMES[((r >> 7) << 2) | ((g >> 7) << 1) | (b >> 7)];
};

/** The colour in the middle of each quarter, as in "red green blue white". */
export const quarterColours = (image: Uint8Array) => {
  const rgba = magick("in -auto-orient -sample 2x2! -depth 8 rgba:-", image);
  return [0, 4, 8, 12].map((at) => nameColour(rgba.subarray(at))).join(" ");
};

export const pdfText = (pdf: Uint8Array) =>
  String(runOn(pdf, "pdftotext in -")).replace(/\s+/g, " ").trim();

/** Each page's size and turn, as in "595x842 90". Fails on a malformed file. */
export const pdfPages = (pdf: Uint8Array) => {
  runOn(pdf, "qpdf --check in");
  const info = String(runOn(pdf, "pdfinfo -l 9999 in"));
  const pages = info.matchAll(
    /size: +([\d.]+) x ([\d.]+) pts.*\n.*rot: +(\d+)/g,
  );
  return Array.from(
    pages,
    ([, width, height, turn]) =>
      `${Math.round(+width)}x${Math.round(+height)} ${turn}`,
  );
};

export const pdfPicture = (pdf: Uint8Array, page = 1) =>
  runOn(pdf, `pdftoppm -png -r 36 -f ${page} -l ${page} in`);

/** Waits for a file in the workspace to appear, and reads it. */
export const outputOf = async (app: App, name: string) => {
  await expect.poll(() => app.list(), { intervals: [100] }).toContain(name);
  return app.readBytes(name);
};
