import type { Pdfium } from "@/documents/pdf/pdfium";

export type Font = { name: string; isBold: boolean; isFixedWidth: boolean };

const FLAG = { fixedPitch: 1, forceBold: 1 << 18 };
const NAME_BYTES = 128;
/** Names tell a font's weight better than its descriptor, which writers often make up. */
const BOLD_NAME =
  /bold|black|heavy|demi(?!light)|-medi(ital)?$|[-,]bd|(^|\+)(cm|ec|sf)(bx|ssbx|sx|b\d)|^(.{6}\+)?Lin\w+[OT]B/i;
const FIXED_WIDTH_NAME =
  /courier|mono(?!type)|consol|menlo|monaco|NimbusMon|(^|\+)(cm|ec|sf|tx)s?l?tt/i;
/** Chinese and Japanese fonts call themselves fixed, but are ordinary text. */
const IDEOGRAPHIC_NAME = /gothic|mincho|sim|song|hei|kai|ming|batang|gulim/i;

const describeFont = (pdfium: Pdfium, handle: number): Font => {
  const name = pdfium.borrow(NAME_BYTES, (at) => {
    const size = pdfium.FPDFFont_GetBaseFontName(handle, at, NAME_BYTES);
    return size > 0 && size <= NAME_BYTES ? pdfium.pdfium.UTF8ToString(at) : "";
  });
  const flags = Math.max(0, pdfium.FPDFFont_GetFlags(handle));
  return {
    name,
    isBold: BOLD_NAME.test(name) || (flags & FLAG.forceBold) !== 0,
    isFixedWidth:
      FIXED_WIDTH_NAME.test(name) ||
      ((flags & FLAG.fixedPitch) !== 0 && !IDEOGRAPHIC_NAME.test(name)),
  };
};

/** Makes the function that gives a text object's font: the same value each time. */
export const createFontFinder = (pdfium: Pdfium) => {
  const fonts = new Map<number, Font>();
  return (object: number): Font => {
    const handle = pdfium.FPDFTextObj_GetFont(object);
    const font = fonts.get(handle) ?? describeFont(pdfium, handle);
    fonts.set(handle, font);
    return font;
  };
};
