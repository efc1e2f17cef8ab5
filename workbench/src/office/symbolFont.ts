import files from "folder:@fontsource/noto-sans-symbols-2/files?2-symbols-400-normal.woff2";

declare const fonts: FontFaceSet;

const FAMILY = "OfficeSymbols";
/** Without its space, it never sets a line's height. */
const SIGNS = "U+2100-2BFF, U+1F300-1F8FF";

/**
 * The renderer turns Wingdings into Unicode's signs, which a device may have no
 * font for. So every font that a canvas is given ends with one that has them.
 */
const install = async () => {
  const [{ buffer }] = Object.values(files);
  fonts.add(await new FontFace(FAMILY, buffer, { unicodeRange: SIGNS }).load());
  const { prototype } = OffscreenCanvasRenderingContext2D;
  const original = Object.getOwnPropertyDescriptor(prototype, "font");
  Object.defineProperty(prototype, "font", {
    ...original,
    set(font: string) {
      original?.set?.call(
        this,
        font.endsWith(FAMILY) ? font : `${font}, ${FAMILY}`,
      );
    },
  });
};

export const symbolFontInstalled = install();
