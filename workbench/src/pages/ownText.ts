import { layOutPage } from "@right-click/common/layout/layOutPage";
import { linesOf } from "@right-click/common/page/contents";
import type { PageLayout } from "@right-click/common/page/layout";
import { mergeText, NO_CHARACTER } from "@right-click/common/page/mergeText";
import { prevailingRotation } from "@right-click/common/page/runs";
import { OPS, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { TextItem } from "pdfjs-dist/types/src/display/api";

import { pageSize } from "../pdf/renderPdfPage";
import { toRuns } from "./ownRuns";

type Glyphs = ({ unicode: string } | number)[];

const INVISIBLE = 3;
const PICTURE_OPERATORS = [
  OPS.paintImageXObject,
  OPS.paintImageMaskXObject,
  OPS.paintInlineImageXObject,
];
/** Fewer characters than this may be only a stamp or a heading on a scan. */
const AMPLE_TEXT = 200;
/** More paths than this, on a page with little text, may be lettering. */
const MANY_PATHS = 50;
const MOST_GARBLED = 0.02;

const lettersOf = (text: string) => text.normalize("NFKD").replace(/\s/g, "");

/** What pdf.js's text does not tell. It decodes the page's pictures, so it is slow. */
const inspectDrawing = async (page: PDFPageProxy) => {
  const { fnArray, argsArray } = await page.getOperatorList();
  const invisibleByFont: Record<string, string | undefined> = {};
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
      invisibleByFont[state.font] =
        (invisibleByFont[state.font] ?? "") + shown.join("");
    }
  }
  page.cleanup();
  const paths = fnArray.filter((operator) => operator === OPS.constructPath);
  return {
    invisibleByFont,
    hasArtwork:
      paths.length > MANY_PATHS ||
      PICTURE_OPERATORS.some((operator) => fnArray.includes(operator)),
  };
};

export const itemsOf = async (page: PDFPageProxy) =>
  (await page.getTextContent()).items as TextItem[];

/** With the text that an earlier OCR run left marked as invisible. */
export const markedItemsOf = async (page: PDFPageProxy) => {
  const items = await itemsOf(page);
  if (items.length === 0) return [];
  const { invisibleByFont } = await inspectDrawing(page);
  return items.map((item) => ({
    ...item,
    isInvisible: invisibleByFont[item.fontName]?.includes(lettersOf(item.str)),
  }));
};

/** Whether the page may show words that its own text lacks or misspells. */
export const needsReading = async (page: PDFPageProxy, items: TextItem[]) => {
  const letters = [...lettersOf(items.map(({ str }) => str).join(""))];
  const garbled = letters.filter((letter) => NO_CHARACTER.test(letter));
  if (garbled.length > MOST_GARBLED * letters.length) return true;
  if (letters.length >= AMPLE_TEXT) return false;
  const { hasArtwork, invisibleByFont } = await inspectDrawing(page);
  return hasArtwork && Object.keys(invisibleByFont).length === 0;
};

export const layOutOwnText = (page: PDFPageProxy, items: TextItem[]) => {
  const runs = toRuns(items, page.getViewport({ scale: 1 }));
  const rotation = prevailingRotation(runs);
  return layOutPage({ ...pageSize(page), rotation, runs }, page.pageNumber);
};

/** Puts the page's exact text in place of what was read from a picture of it. */
export const withOwnText = async (page: PDFPageProxy, read: PageLayout) => {
  const scale = read.width / pageSize(page).width;
  const doubted = toRuns(
    await markedItemsOf(page),
    page.getViewport({ scale }),
  );
  if (doubted.length === 0) return read;
  const runs = mergeText({ trusted: [], doubted }, linesOf(read));
  const ink = {
    rules: [],
    fills: [],
    pictures: read.pictures?.map(({ box }) => box) ?? [],
    unread: read.unreadRegions ?? [],
  };
  return { ...read, ...layOutPage({ ...read, runs, ink }, read.number) };
};
