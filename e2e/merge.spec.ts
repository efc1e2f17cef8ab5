import { degrees, type PDFDocument, PDFName, PDFString } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { makePdf } from "./support/documents";
import {
  outputOf,
  pdfPages,
  pdfPicture,
  pdfText,
  quarterColours,
  quarters,
  runOn,
} from "./support/media";
import { expect, test } from "./support/test";

const makeForm = (value: string) =>
  makePdf(["Form"], (document) => {
    const field = document.getForm().createTextField("name");
    field.setText(value);
    field.addToPage(document.getPage(0), {
      x: 20,
      y: 100,
      width: 150,
      height: 20,
    });
  });

const bookmarkSecondPage = (document: PDFDocument, title: string) => {
  const Dest = [document.getPage(1).ref, "Fit"];
  const First = { Title: PDFString.of(title), Dest };
  document.catalog.set(PDFName.of("Outlines"), document.context.obj({ First }));
};

const encrypt = (pdf: Uint8Array, password: string) =>
  runOn(pdf, `qpdf --encrypt ${password} owner 256 -- in -`);

test("acceptance 11: two PDFs and an image merge into one PDF", async ({
  app,
  page,
}) => {
  const photo = await sharp(quarters())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await app.start({
    "a.pdf": await makePdf(["One", "Two"], (document) =>
      bookmarkSecondPage(document, "Two"),
    ),
    "b.pdf": await makePdf(["Three", "Four", "Five"], (document) => {
      document.getPage(0).setSize(400, 500);
      document.getPage(1).setRotation(degrees(90));
      bookmarkSecondPage(document, "Four");
    }),
    "c.jpg": photo,
  });
  await app.run(["a.pdf", "b.pdf", "c.jpg"], "Merge into PDF");
  await app.button("Move b.pdf up").click();
  await app.expectAccessible();
  await app.button("b.pdf").click();
  await expect(page.getByLabel("Page 1")).toBeVisible();
  await app.button("Back").click();
  await app.button("Merge").click();

  const merged = await outputOf(app, "b-merged.pdf");
  expect(pdfPages(merged)).toEqual([
    "400x500 0",
    "200x300 90",
    "200x300 0",
    "200x300 0",
    "200x300 0",
    "225x150 0",
  ]);
  expect(pdfText(merged)).toBe("Three Four Five One Two");
  expect(
    JSON.parse(String(runOn(merged, "qpdf --json in"))).outlines,
  ).toMatchObject([
    { title: "Four", destpageposfrom1: 2 },
    { title: "Two", destpageposfrom1: 5 },
  ]);
  expect(quarterColours(pdfPicture(merged, 6))).toBe("red green blue white");
  const stored = runOn(merged, "pdfimages -j in out", "out-000.jpg");
  const scan = photo.subarray(photo.lastIndexOf(Buffer.from([0xff, 0xda])));
  expect(stored.includes(scan), "the JPEG is not compressed again").toBe(true);
});

test("filled-in forms keep their own values, and a password is asked for", async ({
  app,
  page,
}) => {
  await app.start({
    "a.pdf": await makeForm("Alpha"),
    "b.pdf": encrypt(await makeForm("Beta (1)"), "secret"),
    "c.pdf": encrypt(await makePdf(["Restricted"]), ""),
  });
  await app.run(["a.pdf", "b.pdf", "c.pdf"], "Merge into PDF");
  await app.button("Merge").click();
  const password = page.getByLabel("Password", { exact: true });
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Cancel" })
    .click();
  await expect(page.getByText("“b.pdf” needs its password.")).toBeVisible();
  expect(await app.list()).toHaveLength(3);

  await app.button("Retry").click();
  await password.fill("wrong");
  await password.press("Enter");
  await expect(
    page.getByText("That is not the password of “b.pdf”."),
  ).toBeVisible();
  await password.fill("secret");
  await password.press("Enter");

  await expect(
    page.getByText(/opens with the password of “b.pdf”/),
  ).toBeVisible();
  const merged = runOn(
    await outputOf(app, "a-merged.pdf"),
    "qpdf --password=secret --decrypt in -",
  );
  expect(pdfPages(merged)).toHaveLength(3);
  expect(pdfText(merged)).toBe("Form Alpha Form Beta (1) Restricted");
  const { acroform } = JSON.parse(
    String(runOn(merged, "qpdf --json --json-key=acroform in")),
  );
  expect(acroform.fields).toMatchObject([
    { fullname: "name", value: "u:Alpha", pageposfrom1: 1 },
    { fullname: "name-2", value: "u:Beta (1)", pageposfrom1: 2 },
  ]);
});
