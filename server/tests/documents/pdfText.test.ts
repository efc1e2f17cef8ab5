import assert from "node:assert/strict";
import { test } from "node:test";
import { PDFName } from "@cantoo/pdf-lib";
import { loadDrawnPage } from "../support/loadDrawnPage";
import { textOfRuns } from "../support/texts";

const ownWords = async (draw) =>
  (await loadDrawnPage(draw)).layer.trusted.flatMap(({ words }) => words);

test("tells bold and typewriter words by their fonts", async () => {
  const fonts = ["Times-Roman", "Times-Bold", "Courier", "Courier-Bold"];
  const words = await ownWords(async (page) => {
    for (const [index, name] of fonts.entries())
      page.drawText("Total", {
        x: 60 + 70 * index,
        y: 700,
        size: 12,
        font: await page.doc.embedFont(name),
      });
  });
  assert.deepEqual(
    words.map(({ isBold, isFixedWidth }) => [isBold, isFixedWidth]),
    [
      [undefined, undefined],
      [true, undefined],
      [undefined, true],
      [true, true],
    ],
  );
});

const ownText = async (draw) =>
  textOfRuns((await loadDrawnPage(draw)).layer.trusted);

/** Draws `[text, size, rise]` pieces one after another; a number moves the pen. */
const typeset =
  (...pieces) =>
  async (page) => {
    const font = await page.doc.embedFont("Helvetica");
    let x = 60;
    for (const piece of pieces) {
      if (typeof piece === "number") {
        x += piece;
        continue;
      }
      const [text, size = 12, rise = 0] = [piece].flat();
      page.drawText(text, { x, y: 700 + rise, size, font });
      for (const letter of text) x += font.widthOfTextAtSize(letter, size);
    }
  };

test("puts accents that are drawn apart on their letters", async () => {
  assert.equal(
    await ownText(
      typeset(
        "Zo",
        1.3,
        "¨",
        -5.3,
        "e and ",
        2,
        ["´", 12, 2.5],
        -6,
        "Elise type `a` or x^2",
      ),
    ),
    "Zoë and Élise type `a` or x^2",
  );
});

test("keeps a raised number apart from the one before it", async () => {
  assert.equal(
    await ownText(
      typeset("2 x 10", ["-12", 8, 4], " on the 1", ["st", 8, 4], " at 5", [
        "0",
        8,
      ]),
    ),
    "2 x 10⁻¹² on the 1st at 50",
  );
});

test("closes up letter-spaced words, but not a row of separate letters", async () => {
  const spaced = (text, room) =>
    typeset(
      ...[...text].flatMap((letter) => (letter === " " ? 4 : [letter, room])),
    );
  for (const room of [2, 5, 9])
    assert.equal(
      await ownText(spaced("PRICE LIST 2031", room)),
      "PRICE LIST 2031",
    );
  for (const row of ["ABCDE", "MTWTFSS", "71305"])
    assert.equal(await ownText(spaced(row, 6)), [...row].join(" "));
});

test("doubts only the words whose ligatures are misnamed", async () => {
  const { layer, picture } = await loadDrawnPage(
    typeset("We con%rm the oQer of an iPhone to McDonald on 1-Mar"),
  );
  assert.equal(textOfRuns(layer.doubted), "con%rm\noQer");
  assert.ok(picture);
});

test("gives a form's boxes and buttons as ticked or empty", async () => {
  const words = await ownWords((page) => {
    const form = page.doc.getForm();
    const at = (y) => ({ x: 40, y, width: 12, height: 12 });
    form.createCheckBox("empty").addToPage(page, at(700));
    const ticked = form.createCheckBox("ticked");
    ticked.addToPage(page, at(680));
    ticked.check();
    const group = form.createRadioGroup("size");
    group.addOptionToPage("small", page, at(660));
    group.addOptionToPage("large", page, at(640));
    group.select("large");
    form
      .createButton("send")
      .addToPage("Send", page, { ...at(600), width: 60 });
  });
  assert.deepEqual(
    words.toSorted((a, b) => a.box[0][1] - b.box[0][1]).map(({ text }) => text),
    ["☐", "☒", "☐", "☒", "Send"],
  );
});

test("reads a form's value whose appearance is empty", async () => {
  const text = await ownText((page) => {
    const { context } = page.doc;
    const field = page.doc.getForm().createTextField("name");
    field.setText("Marín");
    field.addToPage(page, { x: 100, y: 700, width: 200, height: 18 });
    const empty = context.stream("/Tx BMC EMC", {
      Subtype: "Form",
      BBox: [0, 0, 200, 18],
    });
    field.acroField
      .getWidgets()[0]
      .setNormalAppearance(context.register(empty));
    field.needsAppearancesUpdate = () => false;
  });
  assert.equal(text, "Marín");
});

test("a right-to-left ligature reads in order, however its font names it", async () => {
  for (const name of ["FEFB", "06440627"]) {
    const text = await ownText(async (page) => {
      const font = await page.doc.embedFont("Helvetica");
      page.drawText("abc", { x: 60, y: 700, size: 12, font });
      await font.embed();
      const map = page.doc.context.stream(
        `begincmap 3 beginbfchar <61> <0645> <62> <${name}> <63> <0633> endbfchar endcmap`,
      );
      page.doc.context
        .lookup(font.ref)
        .set(PDFName.of("ToUnicode"), page.doc.context.register(map));
    });
    assert.equal(text, "سلام");
  }
});

test("a line that is gone over again has each letter once, in its place", async () => {
  const text = await ownText(async (page) => {
    const font = await page.doc.embedFont("Courier");
    const draw = (letters, column, y) =>
      page.drawText(letters, { x: 60 + 7.2 * column, y, size: 12, font });
    for (const [letters, column] of [
      ["Se", 0],
      ["or Pe", 3],
      ["a", 9],
      ["ñ", 2],
      ["ñ", 8],
    ])
      draw(letters, column, 700);
    for (let pass = 0; pass < 2; pass++)
      [..."Outlined"].forEach((letter, column) => draw(letter, column, 680));
  });
  assert.deepEqual(text.split(/\s/), ["Señor", "Peña", "Outlined"]);
});

test("a right-to-left line keeps its brackets and Latin words in order", async () => {
  const text = await ownText(async (page) => {
    const font = await page.doc.embedFont("Helvetica");
    page.drawText("cbacba DOS 11 (bac) abcabc", {
      x: 60,
      y: 700,
      size: 12,
      font,
    });
    await font.embed();
    const map = page.doc.context.stream(
      "begincmap 3 beginbfchar <61> <05D0> <62> <05D1> <63> <05D2> endbfchar endcmap",
    );
    page.doc.context
      .lookup(font.ref)
      .set(PDFName.of("ToUnicode"), page.doc.context.register(map));
  });
  assert.equal(text, "גבאגבא (גאב) DOS 11 אבגאבג");
});

test("a drawn bullet is text, but the dots of a drawn leader are not", async () => {
  const words = await ownWords((page) => {
    page.drawCircle({ x: 60, y: 704, size: 2 });
    page.drawText("Rope", { x: 70, y: 700, size: 12 });
    for (const x of [48, 54, 60, 66]) page.drawCircle({ x, y: 604, size: 1.5 });
    page.drawText("Tar", { x: 70, y: 600, size: 12 });
  });
  assert.deepEqual(
    words.map(({ text }) => text),
    ["•", "Rope", "Tar"],
  );
});
