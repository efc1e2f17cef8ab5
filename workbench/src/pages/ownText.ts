import { mapWords, wordsOf } from "@right-click/common/page/contents";
import { centreOf, heightOf, turnBy } from "@right-click/common/page/geometry";
import type { PageLayout } from "@right-click/common/page/layout";
import type { Point } from "@right-click/common/page/words";
import { OPS, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { TextItem } from "pdfjs-dist/types/src/display/api";

import { pageSize } from "../pdf/renderPdfPage";

type Glyphs = ({ unicode: string } | number)[];
type Place = { centre: Point; height: number };

const INVISIBLE = 3;
/** Text this many times taller than a word, such as a watermark, only lies over it. */
const FAR_TALLER = 2.5;
/** The share of a font's size that hangs below the baseline. */
const DESCENT = 0.25;

const lettersOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** By font, the letters that an earlier OCR run left. pdf.js lists them like any text. */
const invisibleLetters = async (page: PDFPageProxy) => {
  const { fnArray, argsArray } = await page.getOperatorList();
  const letters: Record<string, string | undefined> = {};
  const states = [{ font: "", mode: 0 }];
  for (const [at, operator] of fnArray.entries()) {
    const [state] = states;
    const operand = (argsArray[at] as unknown[] | null)?.[0];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin)
      states.unshift({ ...state });
    else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      states.splice(0, Math.min(1, states.length - 1));
    else if (operator === OPS.setFont) state.font = operand as string;
    else if (operator === OPS.setTextRenderingMode)
      state.mode = operand as number;
    else if (operator === OPS.showText && state.mode === INVISIBLE) {
      const shown = (operand as Glyphs).map((glyph) =>
        typeof glyph === "number" ? "" : lettersOf(glyph.unicode),
      );
      letters[state.font] = (letters[state.font] ?? "") + shown.join("");
    }
  }
  page.cleanup();
  return letters;
};

const drawnText = async (page: PDFPageProxy) => {
  const { items } = await page.getTextContent();
  const texts = (items as TextItem[]).filter(({ str }) => lettersOf(str));
  if (texts.length === 0) return [];
  const invisible = await invisibleLetters(page);
  return texts.filter(
    ({ fontName, str }) => !invisible[fontName]?.includes(lettersOf(str)),
  );
};

const isUnder = ({ transform, width, height }: TextItem) => {
  const [cos, sin, , , left, baseline] = transform as number[];
  const level = turnBy(-Math.atan2(sin, cos));
  return ({ centre: [x, y], height: wordHeight }: Place) => {
    const [along, up] = level([x - left, y - baseline]);
    return (
      height < FAR_TALLER * wordHeight &&
      along >= 0 &&
      along <= width &&
      up >= -DESCENT * height &&
      up <= height
    );
  };
};

/**
 * Marks the words, read from a picture of a page, that the page itself draws
 * as text, so that its searchable copy does not hold them twice.
 */
export const markOwnText = async (page: PDFPageProxy, layout: PageLayout) => {
  const scale = layout.width / pageSize(page).width;
  const viewport = page.getViewport({ scale });
  const places = wordsOf(layout).map((word) => ({
    word,
    letters: lettersOf(word.text),
    centre: viewport.convertToPdfPoint(...centreOf(word.box)) as Point,
    height: heightOf(word.box) / scale,
  }));
  const own = new Set(
    (await drawnText(page)).flatMap((text) => {
      const claimed = lettersOf(text.str);
      const covered = places.filter(isUnder(text));
      const agreed = covered.filter(
        ({ letters }) => claimed.includes(letters) || letters.includes(claimed),
      );
      // Text that says something else than it shows is garbled, and finds nothing.
      return agreed.length * 2 >= covered.length
        ? covered.map(({ word }) => word)
        : [];
    }),
  );
  return mapWords(layout, (word) =>
    own.has(word) ? { ...word, isFromTextLayer: true } : word,
  );
};
