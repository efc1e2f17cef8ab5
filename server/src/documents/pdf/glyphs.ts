import type { Point } from "@right-click/common/page/words";
import { isRightToLeft } from "@right-click/common/page/scripts";
import { applyToPoint, compose } from "transformation-matrix";
import { createFontFinder, type Font } from "@/documents/pdf/fonts";
import type { OpenPage } from "@/documents/pdf/openPage";
import { readMatrix } from "@/documents/pdf/pageObjects";

/** What the glyphs of one text object share. */
export type TextStyle = {
  object: number;
  font: Font;
  /** The font's size on the page. */
  em: number;
  isInvisible: boolean;
  isBold: boolean;
  /** The unit vector along which it is written, on the page as shown. */
  direction: Point;
};

export type Glyph = {
  text: string;
  style: TextStyle;
  centre: Point;
  /** Its extent along its direction, and across it. */
  length: number;
  height: number;
  /** A space that the file holds, or one that PDFium infers, not always rightly. */
  spaceBefore?: "written" | "inferred";
  /** The font does not say which character this is. */
  isUnmapped: boolean;
};

const RENDER_MODE = { filledAndStroked: 2, invisible: 3 };
const MIDDLE_ABOVE_BASELINE = 0.3;
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
/** Ligatures, radicals and Arabic letter forms, which stand for plain letters. */
const PRESENTATION_FORM = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/;

const characterOf = (code: number) => {
  if (code === LINE_END_HYPHEN || code === 0xad) return "-";
  const text = code > 0x10ffff ? "\ufffd" : String.fromCodePoint(code);
  return PRESENTATION_FORM.test(text) ? text.normalize("NFKC") : text;
};

const styleAt = (
  { pdfium, toShown }: OpenPage,
  textPage: number,
  index: number,
  fontOf: (object: number) => Font,
): TextStyle => {
  const object = pdfium.FPDFText_GetTextObject(textPage, index);
  const { a, b, c, d } = compose(
    toShown,
    readMatrix(pdfium, (matrix) =>
      pdfium.FPDFText_GetMatrix(textPage, index, matrix),
    ),
  );
  const size = pdfium.FPDFText_GetFontSize(textPage, index);
  const stretch = Math.hypot(a, b) * (size < 0 ? -1 : 1);
  const font = fontOf(object);
  const mode = pdfium.FPDFTextObj_GetTextRenderMode(object);
  return {
    object,
    font,
    em: Math.abs(size) * Math.hypot(c, d),
    isInvisible: mode === RENDER_MODE.invisible,
    // Word processors thicken a font that has no bold by stroking it.
    isBold: font.isBold || mode === RENDER_MODE.filledAndStroked,
    direction: [a / stretch, b / stretch],
  };
};

/** Recovers a turned glyph's own size from the upright box around it. */
const measure = (
  page: OpenPage,
  box: number[],
  { direction, em }: TextStyle,
) => {
  const [left, top] = applyToPoint(page.toShown, [box[0], box[1]]);
  const [right, bottom] = applyToPoint(page.toShown, [box[2], box[3]]);
  const wide = Math.abs(right - left);
  const tall = Math.abs(bottom - top);
  const cos = Math.abs(direction[0]);
  const sin = Math.abs(direction[1]);
  const isDiagonal = Math.abs(cos - sin) < 0.2;
  const height = isDiagonal
    ? em
    : (tall * cos - wide * sin) / (cos ** 2 - sin ** 2);
  const centre: Point = [(left + right) / 2, (top + bottom) / 2];
  return { centre, height, length: (wide + tall) / (cos + sin) - height };
};

/** Fonts with no ascent or descent give boxes tight to the ink; this restores the line's. */
const seatOnBaseline = (glyph: Glyph, [originX, originY]: Point) => {
  const {
    direction: [x, y],
    em,
  } = glyph.style;
  const drop =
    (originY - glyph.centre[1]) * x -
    (originX - glyph.centre[0]) * y -
    MIDDLE_ABOVE_BASELINE * em;
  glyph.centre = [glyph.centre[0] - drop * y, glyph.centre[1] + drop * x];
  glyph.height = em;
};

/** PDFium reverses right-to-left text letter by letter, within ligatures too. */
const isSameLigature = (a: Glyph | undefined, b: Glyph) =>
  a?.style === b.style &&
  isRightToLeft(a.text) &&
  isRightToLeft(b.text) &&
  Math.abs(a.length - b.length) < 0.01 &&
  (b.centre[0] - a.centre[0]) * b.style.direction[0] +
    (b.centre[1] - a.centre[1]) * b.style.direction[1] >
    -0.01;

/** The characters that lie within the page's crop box, in the file's order. */
export const glyphsOf = (page: OpenPage): Glyph[] => {
  const { pdfium } = page;
  const textPage = pdfium.FPDFText_LoadPage(page.page);
  const fontOf = createFontFinder(pdfium);
  const glyphs: Glyph[] = [];
  let style: TextStyle | undefined;
  let spaceBefore: Glyph["spaceBefore"];
  const count = pdfium.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const text = characterOf(pdfium.FPDFText_GetUnicode(textPage, index));
    if (!text.trim()) {
      spaceBefore = pdfium.FPDFText_IsGenerated(textPage, index)
        ? (spaceBefore ?? "inferred")
        : "written";
      continue;
    }
    if (style?.object !== pdfium.FPDFText_GetTextObject(textPage, index))
      style = styleAt(page, textPage, index, fontOf);
    const box = pdfium.floats(4, (at) =>
      pdfium.FPDFText_GetLooseCharBox(textPage, index, at),
    );
    const { centre, length, height } = measure(page, box, style);
    const [x, y] = centre;
    if (!(x >= 0 && x <= page.width && y >= 0 && y <= page.height)) continue;
    const isUnmapped =
      pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1;
    const glyph = {
      text,
      style,
      centre,
      length,
      height,
      spaceBefore,
      isUnmapped,
    };
    if (height < 0.85 * style.em) {
      const [originX, originY] = pdfium.doubles(2, (at) =>
        pdfium.FPDFText_GetCharOrigin(textPage, index, at, at + 8),
      );
      seatOnBaseline(glyph, applyToPoint(page.toShown, [originX, originY]));
    }
    const previous = glyphs[glyphs.length - 1];
    if (!spaceBefore && isSameLigature(previous, glyph)) {
      glyphs.splice(-1, 0, { ...glyph, spaceBefore: previous.spaceBefore });
      previous.spaceBefore = undefined;
    } else glyphs.push(glyph);
    spaceBefore = undefined;
  }
  pdfium.FPDFText_ClosePage(textPage);
  return glyphs;
};
