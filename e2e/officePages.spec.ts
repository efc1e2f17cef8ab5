import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { findLightBrowser } from "../scripts/systemPrograms";
import { makeDocx, makePptx, makeXlsx } from "./support/documents";
import {
  magick,
  pdfPicture,
  pdfText,
  quarterColours,
  runOn,
} from "./support/media";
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
    executablePath: findLightBrowser(),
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

test("a file that would lose a picture is refused", async ({ run }) => {
  const slides = await makePptx("Title", "not a picture");
  await expect(run("officeToPdf", { "a.pptx": slides })).rejects.toThrow(
    "unreadablePicture",
  );
});

test("formulas saved without results are worked out, or named if they cannot be", async ({
  run,
}) => {
  const print = async (...formulas: string[]) => {
    const rows = formulas.map(
      (formula, at) =>
        `<row r="${at + 2}"><c r="A${at + 2}"><f>${formula}</f><v/></c></row>`,
    );
    const { saved } = await run("officeToPdf", {
      "a.xlsx": await makeXlsx([["007"], ...rows]),
    });
    return pdfText(saved[0]);
  };
  expect(
    await print(
      "SUM(A3:A4)",
      "1/8",
      "LEN(One!A1)",
      'CONCATENATE(A1,"x")',
      "A3=1",
      'IF(A3=1,"one","")',
      'HYPERLINK("https://example.com","site")',
    ),
  ).toBe("007 3.125 0.125 3 007x FALSE site");
  await expect(print("IFERROR(MYMACRO(1),0)")).rejects.toThrow(
    /unsolvedFormulas.*MYMACRO/,
  );
});

test("a sheet's header keeps its picture", async ({ run }) => {
  const setup = `<headerFooter><oddHeader>&amp;L&amp;G&amp;RDraft</oddHeader></headerFooter><legacyDrawingHF r:id="rId1"/>`;
  const xlsx = await makeXlsx([["Total"]], setup, "", magick("xc:red PNG24:-"));
  const [pdf] = (await run("officeToPdf", { "a.xlsx": xlsx })).saved;
  expect(quarterColours(pdfPicture(pdf))).toBe("red white white white");
  expect(pdfText(pdf)).toBe("Draft Total");
});

test("converting slides asks nothing of the network", async ({ run, page }) => {
  const requests: string[] = [];
  page.on("request", (request) => requests.push(request.url()));
  await run("officeToPdf", { "a.pptx": await makePptx("Title") });
  expect(requests.filter((url) => url.startsWith("http"))).toEqual([]);
});
