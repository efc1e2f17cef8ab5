import { groupBy, quantile } from "@right-click/common/layout/lists";
import type { Point } from "@right-click/common/page/words";
import { isRightToLeft } from "@right-click/common/page/scripts";
import { applyToPoint, compose } from "transformation-matrix";
import { createFontFinder, type Font } from "@/documents/pdf/fonts";
import type { OpenPage } from "@/documents/pdf/openPage";
import { readMatrix } from "@/documents/pdf/pageObjects";
import type { Pdfium } from "@/documents/pdf/pdfium";
import { symbolIn } from "@/documents/pdf/symbolFonts";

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
  /** Known only for a written space after a right-to-left letter: where it starts, and the ink on both sides. */
  space?: { start: Point; before: Ink; after: Ink };
  /** The font does not say which character this is. */
  isUnmapped: boolean;
  /** What it carries on, however wide the gap: set within letter-spaced text. */
  continues?: "word" | "run";
};

type Ink = Pick<Glyph, "centre" | "length">;

type Unsized = { glyph: Glyph; origin: Point; ink: number };

const RENDER_MODE = { filledAndStroked: 2, invisible: 3 };
/** These five are in ems. A box outside the two heights is not the line's. */
export const MIDDLE_ABOVE_BASELINE = 0.3;
const MIN_HEIGHT = 0.85;
const MAX_HEIGHT = 6;
const TALL_LETTER = 0.69;
const MIN_INK = 0.3;
const NAMELESS = "\ufffd";
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
/** Ligatures, radicals and Arabic letter forms, which stand for plain letters. */
const PRESENTATION_FORM = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/;

const characterOf = (code: number) => {
  if (code === LINE_END_HYPHEN || code === 0xad) return "-";
  const text = code > 0x10ffff ? "\ufffd" : String.fromCodePoint(code);
  return PRESENTATION_FORM.test(text) ? text.normalize("NFKC") : text;
};

export const isInvisibleText = (pdfium: Pdfium, object: number) =>
  pdfium.FPDFTextObj_GetTextRenderMode(object) === RENDER_MODE.invisible;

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
  const { a, b, c, d, e, f } = page.toShown;
  const left = a * box[0] + c * box[1] + e;
  const top = b * box[0] + d * box[1] + f;
  const right = a * box[2] + c * box[3] + e;
  const bottom = b * box[2] + d * box[3] + f;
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

export const isOnPage = (
  { width, height }: OpenPage,
  { centre: [x, y] }: Glyph,
) => x >= 0 && x <= width && y >= 0 && y <= height;

/** Whether a glyph that the font calls a space is drawn. Slanted boxes cannot tell. */
const showsInk = (
  { isInvisible, em, direction: [x, y] }: TextStyle,
  ink: number,
) => !isInvisible && ink > MIN_INK * em && Math.abs(x * y) < 0.01;

/** The box of a glyph's ink alone. */
const inkOf = (
  page: OpenPage,
  textPage: number,
  index: number,
  style: TextStyle,
) => {
  const box = page.pdfium.doubles(4, (at) =>
    page.pdfium.FPDFText_GetCharBox(
      textPage,
      index,
      at,
      at + 16,
      at + 8,
      at + 24,
    ),
  );
  return measure(page, box, style);
};

/** Bitmap fonts, as older TeX files have, state no true size: their tall letters tell it. */
const sizeByInk = (unsized: Unsized[]) => {
  for (const ofFont of groupBy(
    unsized,
    ({ glyph }) => glyph.style.font,
  ).values()) {
    const heights = ofFont.map(({ ink }) => ink);
    const em = quantile(heights, 0.85) / TALL_LETTER;
    for (const { glyph, origin } of ofFont) {
      glyph.style.em = em;
      seatOnBaseline(glyph, origin);
    }
  }
};

/** The characters that lie within the page's crop box, in the file's order. */
export const glyphsOf = (page: OpenPage): Glyph[] => {
  const { pdfium } = page;
  const textPage = pdfium.FPDFText_LoadPage(page.page);
  const fontOf = createFontFinder(pdfium);
  const glyphs: Glyph[] = [];
  const unsized: Unsized[] = [];
  let style: TextStyle | undefined;
  let spaceBefore: Glyph["spaceBefore"];
  let spaceAt: Point | undefined;
  let previousIndex = 0;
  const originAt = (index: number) => {
    const [x, y] = pdfium.doubles(2, (at) =>
      pdfium.FPDFText_GetCharOrigin(textPage, index, at, at + 8),
    );
    return applyToPoint(page.toShown, [x, y] as Point);
  };
  const count = pdfium.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const code = pdfium.FPDFText_GetUnicode(textPage, index);
    const character = characterOf(code);
    const isBlank = !character.trim();
    if (isBlank && pdfium.FPDFText_IsGenerated(textPage, index)) {
      spaceBefore ??= "inferred";
      continue;
    }
    if (style?.object !== pdfium.FPDFText_GetTextObject(textPage, index))
      style = styleAt(page, textPage, index, fontOf);
    if (
      isBlank &&
      !showsInk(style, inkOf(page, textPage, index, style).height)
    ) {
      spaceBefore = "written";
      if (isRightToLeft(glyphs.at(-1)?.text ?? "")) spaceAt = originAt(index);
      continue;
    }
    const box = pdfium.floats(4, (at) =>
      pdfium.FPDFText_GetLooseCharBox(textPage, index, at),
    );
    const { centre, length, height } = measure(page, box, style);
    const glyph = {
      text: isBlank ? NAMELESS : (symbolIn(style.font.name, code) ?? character),
      style,
      centre,
      length,
      height,
      spaceBefore,
      space: spaceAt && {
        start: spaceAt,
        before: inkOf(page, textPage, previousIndex, style),
        after: inkOf(page, textPage, index, style),
      },
      isUnmapped: pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1,
    };
    if (height > MAX_HEIGHT * style.em) {
      const ink = inkOf(page, textPage, index, style).height;
      unsized.push({ glyph, origin: originAt(index), ink });
    } else if (height < MIN_HEIGHT * style.em)
      seatOnBaseline(glyph, originAt(index));
    glyphs.push(glyph);
    previousIndex = index;
    spaceBefore = spaceAt = undefined;
  }
  pdfium.FPDFText_ClosePage(textPage);
  sizeByInk(unsized);
  return glyphs.filter((glyph) => isOnPage(page, glyph));
};
