import { best } from "@right-click/common/layout/lists";
import { distance } from "@right-click/common/page/geometry";
import { applyToPoints } from "transformation-matrix";
import type { Point } from "@right-click/common/page/words";
import { type Glyph, isOnPage, type TextStyle } from "@/documents/pdf/glyphs";
import type { OpenPage } from "@/documents/pdf/openPage";
import type { Pdfium } from "@/documents/pdf/pdfium";

/** A form's check box or radio button, with two opposite corners in PDF space. */
export type TickBox = { corners: Point[]; isTicked: boolean };

const FLAG = { hidden: 2, noView: 32 };
const PUSH_BUTTON = 1 << 16;

/** If a widget is a tick box, hides it, since its tick is some font's odd glyph, and describes it. */
export const takeTickBox = (
  pdfium: Pdfium,
  widget: number,
): TickBox | undefined => {
  const flags = pdfium.FPDFAnnot_GetFlags(widget);
  if (flags & (FLAG.hidden | FLAG.noView)) return;
  const entry = (key: string) =>
    pdfium.text((at, size) =>
      pdfium.FPDFAnnot_GetStringValue(widget, key, at, size),
    );
  const [type, state] = [entry("FT"), entry("AS")];
  // A radio button inherits its type, but only buttons have states.
  const isButton = type ? type === "Btn" : state !== "";
  const [fieldFlags] = pdfium.floats(1, (at) => {
    pdfium.pdfium.setValue(at, 0, "float");
    pdfium.FPDFAnnot_GetNumberValue(widget, "Ff", at);
  });
  if (!isButton || fieldFlags & PUSH_BUTTON) return;
  const [left, top, right, bottom] = pdfium.floats(4, (at) =>
    pdfium.FPDFAnnot_GetRect(widget, at),
  );
  pdfium.FPDFAnnot_SetFlags(widget, flags | FLAG.hidden);
  return {
    corners: [
      [left, top],
      [right, bottom],
    ],
    isTicked: !["", "Off"].includes(state || entry("V")),
  };
};

const toGlyph = (
  page: OpenPage,
  { corners, isTicked }: TickBox,
  glyphs: Glyph[],
): Glyph => {
  const [[left, top], [right, bottom]] = applyToPoints(page.toShown, corners);
  const centre: Point = [(left + right) / 2, (top + bottom) / 2];
  const side = Math.min(Math.abs(right - left), Math.abs(bottom - top));
  const label = best(glyphs, (glyph) => -distance(glyph.centre, centre));
  const style: TextStyle = {
    object: 0,
    font: { name: "", isBold: false, isFixedWidth: false },
    em: side,
    isInvisible: false,
    isBold: false,
    direction: label?.style.direction ?? [1, 0],
  };
  return {
    text: isTicked ? "☒" : "☐",
    style,
    centre,
    length: side,
    height: label?.height ?? side,
    spaceBefore: "written",
    isUnmapped: false,
  };
};

/** The page's glyphs and one for each tick box, in place of any box that is printed under it. */
export const withTickBoxes = (page: OpenPage, glyphs: Glyph[]) => {
  if (page.tickBoxes.length === 0) return glyphs;
  const boxes = page.tickBoxes
    .map((box) => toGlyph(page, box, glyphs))
    .filter((box) => box.length > 0 && isOnPage(page, box));
  const isUnderBox = ({ text, centre }: Glyph) =>
    !/[\p{L}\p{N}]/u.test(text) &&
    boxes.some((box) => distance(box.centre, centre) < box.length / 2);
  return [...glyphs.filter((glyph) => !isUnderBox(glyph)), ...boxes];
};
