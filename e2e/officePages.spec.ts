import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { findBrowser } from "../scripts/systemPrograms";
import { makeDocx, makePptx, makeXlsx } from "./support/documents";
import { pdfPicture, runOn } from "./support/media";
import { test } from "./support/workbench";

/** Like a phone, the browser has no font of symbols. */
const FONTCONFIG_FILE = join(
  mkdtempSync(join(tmpdir(), "right-click-")),
  "fonts.conf",
);
writeFileSync(
  FONTCONFIG_FILE,
  "<fontconfig><dir>/usr/share/fonts/truetype/liberation</dir></fontconfig>",
);
test.use({
  launchOptions: {
    executablePath: findBrowser(),
    env: { ...process.env, FONTCONFIG_FILE },
  },
});

test("Wingdings' boxes, tick and arrow each print as a sign of their own", async ({
  run,
}) => {
  const pictures = new Set<string>();
  for (const code of ["F0FE", "F0A8", "F0FC", "F0E8"]) {
    const docx = await makeDocx([
      `<w:r><w:rPr><w:sz w:val="96"/></w:rPr><w:sym w:font="Wingdings" w:char="${code}"/></w:r>`,
    ]);
    const { saved } = await run("officeToPdf", { "a.docx": docx });
    pictures.add(pdfPicture(saved[0]).toString("base64"));
  }
  expect(pictures.size).toBe(4);
});

test("a turned heading wraps inside its cell", async ({ run }) => {
  const heading = "Impairment of property and equipment";
  const xlsx = await makeXlsx([
    `<row r="1" ht="90" customHeight="1"><c r="A1" s="1" t="inlineStr"><is><t>${heading}</t></is></c></row>`,
  ]);
  const { saved } = await run("officeToPdf", { "a.xlsx": xlsx });
  const words = [
    ...String(runOn(saved[0], "pdftotext -bbox in -")).matchAll(
      /yMin="(.*?)".*yMax="(.*?)">(\w+)/g,
    ),
  ];
  expect(words.map(([, , , word]) => word).sort()).toEqual(
    heading.split(" ").sort(),
  );
  const edges = words.flatMap(([, top, bottom]) => [+top, +bottom]);
  expect(Math.max(...edges) - Math.min(...edges)).toBeLessThan(90);
});

test("a file that would lose a picture or a formula's result is refused", async ({
  run,
}) => {
  const slides = await makePptx("Title", "not a picture");
  await expect(run("officeToPdf", { "a.pptx": slides })).rejects.toThrow(
    "unreadablePicture",
  );

  const sheetWith = (cell: string) =>
    makeXlsx([["Total"], `<row r="2">${cell}</row>`]);
  const unsolved = await sheetWith(`<c r="A2"><f>1+1</f><v/></c>`);
  await expect(run("officeToPdf", { "a.xlsx": unsolved })).rejects.toThrow(
    "unsolvedFormulas",
  );
  const blank = await sheetWith(`<c r="A2" t="str"><f>""</f><v/></c>`);
  expect((await run("officeToPdf", { "a.xlsx": blank })).saved).toHaveLength(1);
});

test("converting slides asks nothing of the network", async ({ run, page }) => {
  const requests: string[] = [];
  page.on("request", (request) => requests.push(request.url()));
  await run("officeToPdf", { "a.pptx": await makePptx("Title") });
  expect(requests.filter((url) => url.startsWith("http"))).toEqual([]);
});
