import { PDFHexString, PDFName } from "@cantoo/pdf-lib";
import { expect } from "@playwright/test";
import officeCrypto from "officecrypto-tool";
import { makeDocx, makePdf } from "./support/documents";
import { pdfText, quarterColours, runOn } from "./support/media";
import { test } from "./support/workbench";

const encrypt = (pdf: Uint8Array, password: string, how = "256") =>
  runOn(
    pdf,
    `qpdf --allow-weak-crypto --encrypt ${password} owner ${how} -- in -`,
  );

const decrypt = (pdf: Uint8Array, password: string) =>
  runOn(pdf, `qpdf --password=${password} --decrypt in -`);

const protectionOf = (pdf: Uint8Array) =>
  String(runOn(pdf, "qpdf --password=secret --show-encryption in"));

const PAGE_TOOLS = {
  mergePdf: {},
  extractPages: { ranges: [{ first: 1, last: 1 }] },
  rotatePdf: { clockwise: 90 },
};

test("a copy of a PDF keeps both its passwords and its permissions", async ({
  run,
}) => {
  const plain = await makePdf(["Private"]);
  for (const how of [
    "256 --print=none",
    "128 --use-aes=y --cleartext-metadata",
    "40",
  ]) {
    const source = encrypt(plain, "secret", how);
    for (const [task, input] of Object.entries(PAGE_TOOLS)) {
      const [copy] = (await run(task, { "a.pdf": source }, input)).saved;
      expect(() => pdfText(copy), `${task} ${how}`).toThrow(/password/);
      expect(protectionOf(copy)).toBe(protectionOf(source));
      expect(pdfText(decrypt(copy, "owner"))).toBe("Private");
    }
  }
});

test("a merge takes the strongest protection, and says whose", async ({
  run,
}) => {
  const { saved, notes } = await run("mergePdf", {
    "a.pdf": await makePdf(["Open"]),
    "b.pdf": encrypt(await makePdf(["Restricted"]), ""),
    "c.pdf": encrypt(await makePdf(["Private"]), "secret"),
  });
  expect(() => pdfText(saved[0])).toThrow(/password/);
  expect(pdfText(decrypt(saved[0], "secret"))).toBe("Open Restricted Private");
  expect(notes).toEqual(["passwordOf"]);
});

test("the PDF of an Office file keeps its password", async ({ run }) => {
  const docx = await makeDocx(["<w:r><w:t>Private</w:t></w:r>"]);
  const locked = officeCrypto.encrypt(Buffer.from(docx), {
    password: "secret",
  });
  const [pdf] = (await run("officeToPdf", { "a.docx": locked })).saved;
  expect(() => pdfText(pdf)).toThrow(/password/);
  expect(pdfText(decrypt(pdf, "secret"))).toBe("Private");
  expect(protectionOf(pdf)).not.toContain("not allowed");
});

test("a merge keeps attached files, and an extract says that it does not", async ({
  run,
}) => {
  const attaching = (text: string) =>
    makePdf(
      ["One", "Two"],
      (document) => void document.attach(Buffer.from(text), "data.xml"),
    );
  const files = {
    "a.pdf": await attaching("first"),
    "b.pdf": await attaching("second"),
  };
  const [merged] = (await run("mergePdf", files)).saved;
  const attached = [1, 2].map((number) =>
    String(runOn(merged, `pdfdetach -save ${number} -o out in`, "out")),
  );
  expect(attached).toEqual(["first", "second"]);
  const { notes } = await run("extractPages", files, PAGE_TOOLS.extractPages);
  expect(notes).toEqual(["attachmentsLeft"]);
});

test("a merge keeps each file's accessibility tags and page labels", async ({
  run,
  page,
}) => {
  const tab = await page.context().newPage();
  const tagged = async (title: string) => {
    await tab.setContent(`<h1>${title}</h1>`);
    return tab.pdf({ tagged: true });
  };
  const preface = await makePdf(["Preface"], ({ catalog, context }) =>
    catalog.set(
      PDFName.of("PageLabels"),
      context.obj({ Nums: [0, { S: "r" }] }),
    ),
  );
  const files = {
    "a.pdf": await tagged("Alpha"),
    "b.pdf": preface,
    "c.pdf": await tagged("Gamma"),
  };
  const [merged] = (await run("mergePdf", files)).saved;
  expect(String(runOn(merged, "pdfinfo -struct-text in"))).toMatch(
    /H1.*"Alpha".*H1.*"Gamma"/s,
  );
  const { pages } = JSON.parse(String(runOn(merged, "qpdf --json in")));
  expect(pages).toMatchObject(
    [{ "/S": "/D", "/St": 1 }, { "/S": "/r" }, { "/S": "/D", "/St": 3 }].map(
      (label) => ({ label }),
    ),
  );
});

test("an extracted page keeps its own tags, and none of the others'", async ({
  run,
  page,
}) => {
  const tab = await page.context().newPage();
  await tab.setContent(
    ["Alpha", "Gamma"]
      .map(
        (word) =>
          `<h1 style="break-before: page">${word}</h1><svg role="img" aria-label="${word} chart"><circle r="9"/></svg>`,
      )
      .join(""),
  );
  const files = { "a.pdf": await tab.pdf({ tagged: true }) };
  const [pdf] = (await run("extractPages", files, PAGE_TOOLS.extractPages))
    .saved;
  expect(String(runOn(pdf, "pdfinfo -struct-text in"))).toMatch(/H1.*"Alpha"/s);
  expect(String(runOn(pdf, "qpdf --json in")).match(/\w+ chart/g)).toEqual([
    "Alpha chart",
  ]);
});

test("a copy of a signed PDF holds no broken signature, and says so", async ({
  run,
}) => {
  const signed = await makePdf(["Signed"], (document) => {
    const { context, catalog } = document;
    const V = {
      Type: "Sig",
      ByteRange: [0, 1, 2, 3],
      Contents: PDFHexString.of("00"),
    };
    const field = context.register(
      context.obj({ FT: "Sig", Subtype: "Widget", Rect: [0, 0, 9, 9], V }),
    );
    document.getPage(0).node.addAnnot(field);
    catalog.set(PDFName.of("AcroForm"), context.obj({ Fields: [field] }));
  });
  for (const [task, input] of Object.entries(PAGE_TOOLS)) {
    const { saved, notes } = await run(task, { "a.pdf": signed }, input);
    expect(String(runOn(saved[0], "qpdf --json in")), task).not.toContain(
      "ByteRange",
    );
    expect(notes).toEqual(["unsigned"]);
  }
});

test("PDF to Images shows an annotation that is not marked for printing", async ({
  run,
}) => {
  const pdf = await makePdf([""], (document) => {
    const square = {
      Subtype: "Square",
      Rect: [0, 150, 100, 300],
      IC: [1, 0, 0],
    };
    document
      .getPage(0)
      .node.addAnnot(document.context.register(document.context.obj(square)));
  });
  const { saved } = await run("pdfToImages", { "a.pdf": pdf });
  expect(quarterColours(saved[0])).toBe("red white white white");
});
