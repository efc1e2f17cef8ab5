import memoize from "lodash/memoize";

import type { Pen } from "../../image/canvas";
import { overlap, type Rect } from "../../image/geometry";
import { apply, NotVector, numbers } from "./operators";
import { leftOfText } from "./pens";
import type { TracedFonts } from "./tracedFonts";
import { TRACED_SIZE } from "./traceGlyph";

/** Scripts whose letters keep their shape and order, whatever is beside them. */
const UNSHAPED =
  /^[\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Hani}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Common}\p{Private_Use}]*$/u;
const FONT_SIZE = /[\d.]+(?=px)/;

/** The operators that show some text, across so many ems. */
const showGlyphs = (
  fonts: TracedFonts,
  pen: Pen,
  text: string,
  ems: number,
) => {
  if (!UNSHAPED.test(text) || pen.direction === "rtl") throw new NotVector();
  const face = fonts.faceOf(pen.font.replace(FONT_SIZE, `${TRACED_SIZE}`));
  const isKerned = pen.fontKerning !== "none";
  const characters = [...text];
  let [shown, lastFont, spare] = ["", "", ems];
  for (const [index, character] of characters.entries()) {
    const { font, code, advance } = face.glyphOf(character);
    const kerning =
      isKerned && index ? face.kerningOf(characters[index - 1] + character) : 0;
    if (font !== lastFont) shown += `${lastFont && ">] TJ "}/${font} 1 Tf [<`;
    shown += kerning ? `>${-kerning}<${code}` : code;
    lastFont = font;
    spare -= (advance + kerning) / 1000;
  }
  // What is spare is letter spacing, or the browser's rounding.
  return `${numbers(spare / characters.length)} Tc ${shown}>] TJ`;
};

/**
 * Gives a function that writes operators for a call of `fillText`. Text outside
 * the window is left out, so that a search does not find it.
 */
export const createTypesetter = (fonts: TracedFonts) => {
  // Most words and values come again and again.
  const runOf = memoize(
    (pen: Pen, text: string) => {
      const { width, alphabeticBaseline } = pen.measureText(text);
      const size = Number(FONT_SIZE.exec(pen.font)?.[0]);
      let shown: string | undefined;
      const show = (pen: Pen) =>
        (shown ??= showGlyphs(fonts, pen, text.normalize(), width / size));
      return { width, size, rise: alphabeticBaseline, show };
    },
    ({ font, fontKerning, letterSpacing, textBaseline, direction }, text) =>
      font + fontKerning + letterSpacing + textBaseline + direction + text,
  );

  return (
    pen: Pen,
    window: Rect,
    ...[text, x, y, maxWidth = Infinity]: Parameters<Pen["fillText"]>
  ) => {
    const { width, size, rise, show } = runOf(pen, text);
    if (width <= 0) return "";
    const squeeze = Math.min(1, maxWidth / width);
    const [left, baseline] = [leftOfText(pen, x, width * squeeze), y - rise];
    const matrix = pen.getTransform();
    const ends = [left, left + width * squeeze].map((end) =>
      apply(matrix, end, baseline - size / 3),
    );
    if (!overlap(window, ends)) return "";
    const { a, b, c, d } = matrix;
    const axes = [a * squeeze, b * squeeze, -c, -d].map((part) => part * size);
    const place = numbers(...axes, ...apply(matrix, left, baseline));
    return `BT ${place} Tm ${show(pen)} ET`;
  };
};

export type Typeset = ReturnType<typeof createTypesetter>;
