import { degrees, PDFDocument, PDFName, PDFString } from "@cantoo/pdf-lib";

import { toSearchablePdf } from "../../src/export/searchablePdf";
import { correctWord } from "../../src/page/contents";
import { moved, pageOf, run, turned } from "../support/pages";
import {
  pdfjsText,
  popplerCentre,
  popplerText,
  qpdf,
  render,
} from "../support/pdfTools";

const SHAPES = "0.2 0.4 0.8 rg 100 100 200 300 re f";
const shown = (text: string, mode: number) =>
  `BT ${mode} Tr /F 10 Tf 50 50 Td (${text}) Tj ET`;

/** A 600 by 800 page that draws `content` and may use the form /Form. */
const makePdf = async (
  content = SHAPES,
  { form = "", adjust = (page) => page, useObjectStreams = false } = {},
) => {
  const document = await PDFDocument.create();
  const { context } = document;
  const page = document.addPage([600, 800]);
  const Font = { F: { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" } };
  const Form = context.register(
    context.flateStream(form, {
      Subtype: "Form",
      BBox: [0, 0, 600, 800],
      Resources: { Font },
    }),
  );
  page.node.set(PDFName.Resources, context.obj({ Font, XObject: { Form } }));
  page.node.set(
    PDFName.Contents,
    context.register(context.flateStream(content)),
  );
  adjust(page);
  return document.save({ useObjectStreams });
};

const invoice = pageOf([run("Invoice total 12.50", 100, 100)]);

test.each([false, true])(
  "keeps every byte and the look of its source (object streams: %s)",
  async (useObjectStreams) => {
    const pdf = await makePdf(SHAPES, { useObjectStreams });
    const result = await toSearchablePdf([invoice], { pdf });
    qpdf(result, "--check");
    expect(result.subarray(0, pdf.length)).toEqual(pdf);
    expect(render(result)).toEqual(render(pdf));
    expect(popplerText(result)).toBe("Invoice total 12.50");
    expect(pdfjsText(result)).toBe("Invoice total 12.50");
  },
);

test.each([0, 90, 270])(
  "turns a page upright when asked, from its own turn of %d°",
  async (own) => {
    const pdf = await makePdf(SHAPES, {
      adjust: (page) => page.setRotation(degrees(own)),
    });
    const [width, height] = own ? [800, 600] : [600, 800];
    const words = moved([run("word", 100, 100)], ([x, y]) => [y, height - x]);
    const page = { ...pageOf(words, width, height), rotation: 90 };
    const result = await toSearchablePdf([page], { pdf }, { isUpright: true });
    expect(popplerCentre(result, "word")).toEqual([110, 105]);
    expect(render(await toSearchablePdf([page], { pdf }))).toEqual(render(pdf));
  },
);

test("any script can be copied out", async () => {
  const lines = [
    "Größe déjà €5",
    "Привет κόσμε",
    "日本語𠮷 한국어",
    "नमस्ते दुनिया",
  ];
  const runs = lines.map((line, index) => run(line, 100, 100 + 15 * index));
  const arabic = run("بالعالم مرحبا", 100, 300);
  arabic.words.reverse();
  const result = await toSearchablePdf([pageOf([...runs, arabic])], {
    pdf: await makePdf(),
  });
  const expected = `${lines.join(" ")} مرحبا بالعالم`;
  expect(popplerText(result)).toBe(expected);
  expect(pdfjsText(result)).toBe(expected);
});

test.each([0, 90, 180, 270, -90])(
  "a word lies over its picture on a cropped page rotated by %d",
  async (angle) => {
    const adjust = (page) => {
      page.setCropBox(50, 100, 400, 600);
      page.setRotation(degrees(angle));
    };
    const [width, height] = angle % 180 ? [600, 400] : [400, 600];
    const layout = pageOf([run("word", 200, 100, 20)], width * 2, height * 2);
    const pdf = await makePdf(SHAPES, { adjust });
    expect(
      popplerCentre(await toSearchablePdf([layout], { pdf }), "word"),
    ).toEqual([110, 55]);
  },
);

test.each([1, -3, 12, 90, 180])(
  "a line turned by %d° keeps its words whole",
  async (angle) => {
    const text = "extraordinary circumstances require it";
    const runs = moved(turned([run(text, 0, 0)], angle), ([x, y]) => [
      x + 300,
      y + 300,
    ]);
    const result = await toSearchablePdf([pageOf(runs)], {
      pdf: await makePdf(),
    });
    expect(popplerText(result).split(" ").sort()).toEqual(
      text.split(" ").sort(),
    );
    expect(pdfjsText(result)).toBe(text);
  },
);

test("state that the page leaves behind does not move the words", async () => {
  const pdf = await makePdf(`q 3 0 0 3 9 9 cm q ${SHAPES}`);
  const result = await toSearchablePdf([pageOf([run("word", 100, 100)])], {
    pdf,
  });
  expect(popplerCentre(result, "word")).toEqual([110, 105]);
});

test("real text is neither touched nor written again", async () => {
  const pdf = await makePdf(shown("Stamp", 0));
  const stamp = run("Stamp", 50, 742, 10, { isFromTextLayer: true });
  expect(await toSearchablePdf([pageOf([stamp])], { pdf })).toBe(pdf);
  const result = await toSearchablePdf([pageOf([stamp, run("new", 9, 9)])], {
    pdf,
  });
  expect(pdfjsText(result)).toBe("new Stamp");
});

test("run twice, it holds each word once", async () => {
  const once = await toSearchablePdf([invoice], { pdf: await makePdf() });
  const twice = await toSearchablePdf([invoice], { pdf: once });
  qpdf(twice, "--check");
  expect(pdfjsText(twice)).toBe("Invoice total 12.50");
});

test("an old invisible layer goes, and what is drawn stays", async () => {
  const image = "BI /W 2 /H 2 /BPC 8 /CS /G ID ((3( EI";
  const pdf = await makePdf(
    `${image} q ${shown("lnv0ice \\) (a)", 3)} Q BT /F 9 Tf 9 9 Td (Stamp) Tj ET /Form Do`,
    { form: "BT 3 Tr /F 9 Tf 90 90 Td [(t0) 5 <74>] TJ (al) ' ET" },
  );
  const result = await toSearchablePdf([invoice], { pdf });
  expect(popplerText(result)).toBe("Invoice total 12.50 Stamp");
  expect(render(result)).toEqual(render(pdf));
});

test("a correction replaces the word in a believed invisible layer", async () => {
  const pdf = await makePdf(shown("grand t0tal", 3));
  const believed = run("grand t0tal", 50, 742, 10, {
    isFromTextLayer: true,
    isInvisible: true,
  });
  const layout = correctWord(pageOf([believed]), 1, "total");
  expect(popplerText(await toSearchablePdf([layout], { pdf }))).toBe(
    "grand total",
  );
});

test.each([
  ["the page", shown("grand t0tal", 0), ""],
  ["a form", "/Form Do", shown("grand t0tal", 0)],
  [
    "marked text",
    `/Span <</ActualText (grand t0tal)>> BDC ${shown("grand t0tal", 0)} EMC`,
    "",
  ],
])(
  "a correction replaces a word drawn in %s, which looks the same",
  async (_, content, form) => {
    const pdf = await makePdf(content, { form });
    const drawn = run("grand t0tal", 50, 742, 10, { isFromTextLayer: true });
    const layout = correctWord(pageOf([drawn]), 1, "total");
    const result = await toSearchablePdf([layout], { pdf });
    qpdf(result, "--check");
    expect(popplerText(result)).toBe("grand total");
    expect(pdfjsText(result)).toBe("grand total");
    expect(render(result)).toEqual(render(pdf));
  },
);

test.each([
  ["secret", "secret", "256"],
  ["secret", "owner", "128", "--use-aes=y"],
  ["secret", "secret", "128", "--use-aes=n"],
  ["", undefined, "256", "--extract=n"],
])(
  "stays encrypted (user password '%s', given '%s', %s bits)",
  async (user, password, ...method) => {
    const adjust = (page) =>
      page.node.set(PDFName.of("Note"), PDFString.of("a\\\\b\\)"));
    const plain = await makePdf(`${SHAPES} ${shown("old", 3)}`, { adjust });
    const packing = `--object-streams=${method[0] === "256" ? "generate" : "disable"}`;
    const pdf = qpdf(
      plain,
      packing,
      "--allow-weak-crypto",
      "--encrypt",
      user,
      "owner",
      ...method,
      "--",
      "-",
    );
    const result = await toSearchablePdf([invoice], { pdf, password });
    const asOwner = (file, ...options) =>
      String(qpdf(file, "--password=owner", ...options));
    expect(asOwner(result, "--show-encryption")).toBe(
      asOwner(pdf, "--show-encryption"),
    );
    expect(asOwner(result, "--decrypt", "--qdf", "-")).toContain("(a\\\\b\\))");
    expect(render(result, user)).toEqual(render(plain));
    expect(popplerText(result, user)).toBe("Invoice total 12.50");
    expect(pdfjsText(result, user)).toBe("Invoice total 12.50");
  },
);
