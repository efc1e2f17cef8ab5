import { makeDocx, makePptx, makeXlsx } from "./support/documents";
import {
  magick,
  outputOf,
  pdfPages,
  pdfPicture,
  pdfText,
  quarterColours,
  runOn,
} from "./support/media";
import { goOfflineOnceLoaded } from "./support/offline";
import { expect, test } from "./support/test";

const run = (text: string) => `<w:r><w:t>${text}</w:t></w:r>`;
const NEW_PAGE = `<w:r><w:br w:type="page"/></w:r>`;

const pagesWithPictures = (pdf: Uint8Array) =>
  String(runOn(pdf, "pdfimages -list in"))
    .match(/^ *\d+/gm)
    ?.map(Number);

test("Office files become searchable PDFs, with no connection", async ({
  app,
  page,
}) => {
  const rows = Array.from({ length: 90 }, (_, row) => [`a${row}`, `b${row}`]);
  const note = "A note that runs on past its own cell and the next one";
  await app.start({
    "a.docx": await makeDocx([
      `<w:r><w:t>Un</w:t></w:r><w:r><w:rPr><w:b/></w:rPr><w:t>broken señal</w:t></w:r>`,
      `<w:r><w:br w:type="page"/><w:t>Second page</w:t></w:r>`,
    ]),
    "b.pptx": await makePptx("Slide words"),
    "c.xlsx": await makeXlsx([[note], ...rows]),
    "d.docx": "not a document",
    "e.doc": "an older kind",
  });
  await goOfflineOnceLoaded(page);
  await app.run(["a.docx", "b.pptx", "c.xlsx", "d.docx"], "Office to PDF");
  await app.expectAccessible();
  await app.button("Convert").click();
  await expect(
    page.getByText("“d.docx” is damaged or is not an Office file."),
  ).toBeVisible();

  const [letter, slides, sheet] = await Promise.all(
    ["a.pdf", "b.pdf", "c.pdf"].map(app.readBytes),
  );
  expect(pdfPages(letter)).toEqual(["595x842 0", "595x842 0"]);
  expect(pdfText(letter)).toBe("Unbroken señal Second page");
  expect(pdfPages(slides)).toEqual(["720x405 0"]);
  expect(pdfText(slides)).toBe("Slide words");
  expect(quarterColours(pdfPicture(slides))).toBe("red white white white");
  expect(pdfPages(sheet)).toHaveLength(2);
  expect(pdfText(sheet).split(" ").sort()).toEqual(
    [...note.split(" "), ...rows.flat()].sort(),
  );

  await app.longPress("e.doc");
  await app.menu.getByRole("searchbox").fill("Office");
  await expect(app.menuItem("Office to PDF")).toHaveCount(0);
});

test("text is drawn as text, with its links, and joined letters as a picture", async ({
  app,
}) => {
  const large = `<w:r><w:rPr><w:sz w:val="96"/></w:rPr><w:t>Quartz glyphs</w:t></w:r>`;
  await app.start({
    "a.docx": await makeDocx([
      large,
      `<w:hyperlink w:anchor="end">${run("Onwards")}</w:hyperlink>`,
      `${NEW_PAGE}<w:bookmarkStart w:id="1" w:name="end"/>${run("Hello مرحبا")}`,
    ]),
  });
  await app.run("a.docx", "Office to PDF");
  await app.button("Convert").click();
  const pdf = await outputOf(app, "a.pdf");

  expect(pagesWithPictures(pdf)).toEqual([2]);
  expect(pdfText(pdf)).toMatch(/^Quartz glyphs Onwards .*Hello/);
  expect(pdfText(pdf)).toContain("مرحبا");
  const [inkWidth, inkHeight] = String(
    magick("in -trim -format %w_%h info:", pdfPicture(pdf)),
  )
    .split("_")
    .map(Number);
  // Half of the points that the two lines take, in any ordinary typeface.
  expect(inkWidth).toBeGreaterThan(120);
  expect(inkWidth).toBeLessThan(190);
  expect(inkHeight).toBeGreaterThan(22);
  const objects = String(runOn(pdf, "qpdf --json in"));
  const [, { object: secondPage }] = JSON.parse(objects).pages;
  expect(objects).toMatch(new RegExp(`"/D": \\[\\s*"${secondPage}"`));
});

test("a sheet follows its own page setup", async ({ app }) => {
  const rows = ["head", "a", "b", "c", "unprinted"].map((name) =>
    [1, 2, 3].map((column) => `${name}${column}`),
  );
  const name = (kind: string, range: string) =>
    `<definedName name="_xlnm.Print_${kind}" localSheetId="0">One!${range}</definedName>`;
  await app.start({
    "a.xlsx": await makeXlsx(
      rows,
      `<pageSetup paperSize="1" orientation="landscape"/>
      <headerFooter><oddFooter>&amp;C&amp;A: &amp;P of &amp;N</oddFooter></headerFooter>
      <rowBreaks><brk id="3" man="1"/></rowBreaks>`,
      name("Area", "$B$1:$B$4") + name("Titles", "$1:$1"),
    ),
  });
  await app.run("a.xlsx", "Office to PDF");
  await app.button("Convert").click();
  const pdf = await outputOf(app, "a.pdf");
  expect(pdfPages(pdf)).toEqual(["792x612 0", "792x612 0"]);
  expect(pdfText(pdf)).toBe("head2 a2 b2 One: 1 of 2 head2 c2 One: 2 of 2");
});
