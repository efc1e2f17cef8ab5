import { drawObject, PDFName, PDFString } from "@cantoo/pdf-lib";
import { makePdf } from "./support/documents";
import {
  describeImage,
  magick,
  outputOf,
  pdfPages,
  pdfPicture,
  pdfText,
  quarterColours,
  quarters,
  runOn,
} from "./support/media";
import { expect, test } from "./support/test";

test("Extract Pages keeps links and bookmarks, and nothing of the other pages", async ({
  app,
  page,
}) => {
  const linked = await makePdf(["One", "Two", "Three"], (document) => {
    const { context, catalog } = document;
    const [first, second, third] = document.getPages();
    const picture = context.register(
      context.stream("", {
        Subtype: "Form",
        BBox: [0, 0, 9, 9],
        Name: "private",
      }),
    );
    const name = second.node.newXObject("Picture", picture);
    second.pushOperators(drawObject(name));
    first.node.setXObject(name, picture);
    const link = { Subtype: "Link", Rect: [0, 0, 9, 9] };
    const Names = [PDFString.of("end"), [third.ref, "Fit"]];
    catalog.set(PDFName.of("Names"), context.obj({ Dests: { Names } }));
    for (const Dest of [PDFString.of("end"), [second.ref, "Fit"]]) {
      first.node.addAnnot(context.register(context.obj({ ...link, Dest })));
    }
    const hidden = {
      Title: PDFString.of("private"),
      Dest: [second.ref, "Fit"],
    };
    const child = { Title: PDFString.of("End"), Dest: PDFString.of("end") };
    const First = { Title: PDFString.of("Part"), First: child, Next: hidden };
    catalog.set(PDFName.of("Outlines"), context.obj({ First }));
    for (const [name, on] of [
      ["all.kept", first],
      ["all.private", second],
    ] as const) {
      document.getForm().createTextField(name).addToPage(on);
    }
  });
  await app.start({ "a.pdf": linked });
  const extract = async (pages: string) => {
    await app.run("a.pdf", "Extract Pages");
    await page.getByRole("textbox", { name: /^Pages/ }).fill(pages);
    await app.button("Extract").click();
  };
  await extract("3, 1");
  const extracted = await outputOf(app, "a-extract.pdf");
  expect(pdfText(extracted)).toBe("Three One");
  const objects = String(runOn(extracted, "qpdf --json in"));
  const { pages, outlines } = JSON.parse(objects);
  const [{ object: firstPage }] = pages;
  expect(outlines).toMatchObject([
    { title: "Part", kids: [{ title: "End", destpageposfrom1: 1 }] },
  ]);
  expect(objects.match(/"\/Link"/g)).toHaveLength(1);
  expect(objects).toMatch(new RegExp(`"/Dest": \\[\\s*"${firstPage}"`));
  expect(objects.match(/"\/Type": "\/Page"/g)).toHaveLength(2);
  expect(objects).toContain("all.kept");
  expect(objects).not.toContain("private");

  await extract("2-9");
  await expect(
    page.getByText("There is no page 9: the last is 3."),
  ).toBeVisible();
});

test("a PDF is rotated, turned into images and made of images", async ({
  app,
}) => {
  const scan = magick("in ( +clone -flop ) -compress LZW TIFF:-", quarters());
  await app.start({ "scan.tiff": scan, "z.png": quarters(200, 400) });
  await app.run(["scan.tiff", "z.png"], "Image to PDF");
  const pdf = await outputOf(app, "scan.pdf");
  expect(pdfPages(pdf)).toEqual(["225x150 0", "225x150 0", "150x300 0"]);
  expect(quarterColours(pdfPicture(pdf, 2))).toBe("green red white blue");

  await app.run("scan.pdf", "Rotate PDF");
  await app.button("90° Right").click();
  const rotated = await outputOf(app, "scan-rotated.pdf");
  expect(quarterColours(pdfPicture(rotated))).toBe("blue red white green");

  await app.run("scan-rotated.pdf", "PDF to Images");
  await expect(app.row("scan-rotated-pages")).toBeVisible();
  expect(await app.list("scan-rotated-pages")).toEqual([
    "page-1.png",
    "page-2.png",
    "page-3.png",
  ]);
  const picture = await app.readBytes("scan-rotated-pages/page-1.png");
  expect(describeImage(picture)).toBe("PNG 417x625");
  expect(quarterColours(picture)).toBe("blue red white green");
});

test("a soft mask hides what it should in a page's image", async ({ app }) => {
  const masked = await makePdf([""], (document) => {
    const { context } = document;
    const { node } = document.getPage(0);
    const leftHalf = context.stream(
      "0 g 0 0 200 300 re f 1 g 0 0 100 300 re f",
      {
        Subtype: "Form",
        BBox: [0, 0, 200, 300],
        Group: { S: "Transparency", CS: "DeviceGray" },
      },
    );
    const SMask = { S: "Luminosity", G: context.register(leftHalf) };
    const state = node.newExtGState("Mask", context.obj({ SMask }));
    const paint = context.stream(`${state} gs 1 0 0 rg 0 0 200 300 re f`);
    node.addContentStream(context.register(paint));
  });
  await app.start({ "a.pdf": masked });
  await app.run("a.pdf", "PDF to Images");
  await expect(app.row("a-pages")).toBeVisible();
  expect(quarterColours(await app.readBytes("a-pages/page-1.png"))).toBe(
    "red white red white",
  );
});
