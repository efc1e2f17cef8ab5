import type { PDFContext, PDFRef } from "@cantoo/pdf-lib";
import {
  toHex,
  writeUnicodeMap,
} from "@right-click/common/export/pdf/unicodeMap";
import memoize from "lodash/memoize";

import { createPen } from "../../image/canvas";
import { numbers } from "./operators";
import { TRACED_SIZE, traceGlyph, UNITS_PER_PIXEL } from "./traceGlyph";

type Glyph = ReturnType<typeof traceGlyph> & { character: string };

/** The codes of such a font are single bytes. */
const GLYPHS_PER_FONT = 256;

/**
 * Viewers guess the size of such a font from its box and its "m", and break a
 * line where the guess changes. So every font starts with this, never shown.
 */
const YARDSTICK: Glyph = {
  character: "m",
  advance: 600,
  box: [0, -200, 600, 800],
  outline: "",
};

const nameOf = (code: number) => (code === 0 ? "m" : `g${code}`);

const toFont = (context: PDFContext, name: string, glyphs: Glyph[]) => {
  const add = (content: string) =>
    context.register(context.flateStream(content));
  const procedures = glyphs.map<[string, PDFRef]>((glyph, code) => [
    nameOf(code),
    add(`${numbers(glyph.advance, 0, ...glyph.box)} d1 ${glyph.outline}`),
  ]);
  const FontBBox = [Math.min, Math.min, Math.max, Math.max].map((pick, side) =>
    pick(...glyphs.map(({ box }) => box[side])),
  );
  const codes = glyphs.map<[string, number]>(({ character }, code) => [
    character,
    code,
  ]);
  return context.obj({
    Type: "Font",
    Subtype: "Type3",
    Name: name,
    FontBBox,
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    FirstChar: 0,
    LastChar: glyphs.length - 1,
    Widths: glyphs.map(({ advance }) => advance),
    Encoding: { Differences: [0, ...[...glyphs.keys()].map(nameOf)] },
    CharProcs: Object.fromEntries(procedures),
    ToUnicode: add(writeUnicodeMap(codes, 1)),
  });
};

/** Type 3 fonts of the characters that a document uses, in whatever typeface. */
export const createTracedFonts = (context: PDFContext) => {
  const ref = context.nextRef();
  const fonts: Glyph[][] = [];
  const pen = createPen({ width: 4 * TRACED_SIZE, height: 3 * TRACED_SIZE });

  /** Takes a CSS font, at the traced size. Lengths are in thousandths of an em. */
  const faceOf = memoize((cssFont: string) => {
    let glyphs: Glyph[] | undefined;
    const glyphOf = memoize((character: string) => {
      pen.font = cssFont;
      const glyph = { character, ...traceGlyph(pen, character) };
      if (!glyphs || glyphs.length === GLYPHS_PER_FONT) {
        fonts.push((glyphs = [YARDSTICK]));
      }
      const code = toHex(glyphs.push(glyph) - 1, 1);
      return { font: `F${fonts.indexOf(glyphs)}`, code, ...glyph };
    });
    const kerningOf = memoize((pair: string) => {
      pen.font = cssFont;
      const together = pen.measureText(pair).width * UNITS_PER_PIXEL;
      const [first, second] = [...pair].map((part) => glyphOf(part).advance);
      return Math.round(together - first - second);
    });
    return { glyphOf, kerningOf };
  });

  /** Puts the fonts in the document, as a dictionary under `ref`. */
  const flush = () => {
    const named = fonts.map<[string, PDFRef]>((glyphs, index) => [
      `F${index}`,
      context.register(toFont(context, `F${index}`, glyphs)),
    ]);
    context.assign(ref, context.obj(Object.fromEntries(named)));
  };

  return { ref, faceOf, flush };
};

export type TracedFonts = ReturnType<typeof createTracedFonts>;
