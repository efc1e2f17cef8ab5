import type { TextLayer } from "@right-click/common/page/mergeText";
import type { PlacedImage } from "@/documents/pdf/artwork";
import { isNoCharacter, suspectFonts } from "@/documents/pdf/garbling";
import { toRuns } from "@/documents/pdf/glyphRuns";
import { type Glyph, glyphsOf } from "@/documents/pdf/glyphs";
import type { OpenPage } from "@/documents/pdf/openPage";
import { boundsOf, type PageObject } from "@/documents/pdf/pageObjects";
import { shareWithin } from "@/documents/rect";

/** Where Symbol and Wingdings fonts keep the bullets that word processors use. */
const SYMBOL_BULLET = /[\uf06c\uf06e\uf076\uf0a7\uf0b7\uf0d8\uf0fc]/;

/** Text that cannot be seen: clear, or under a picture, as some OCR tools put it. */
const hiddenObjects = (
  { pdfium }: OpenPage,
  objects: PageObject[],
  images: PlacedImage[],
) => {
  const isClear = (handle: number) =>
    pdfium.integers(4, (at) =>
      pdfium.FPDFPageObj_GetFillColor(handle, at, at + 4, at + 8, at + 12),
    )[3] === 0;
  const isHidden = (object: PageObject, order: number) => {
    if (object.kind !== "text" || images.length === 0) return false;
    const bounds = boundsOf(pdfium, object);
    return (
      isClear(object.handle) ||
      images.some(
        (image) =>
          image.order > order && shareWithin(bounds, image.bounds) > 0.9,
      )
    );
  };
  return new Set(objects.filter(isHidden).map(({ handle }) => handle));
};

const withoutNameless = (glyphs: Glyph[]) =>
  glyphs
    .map((glyph) =>
      SYMBOL_BULLET.test(glyph.text) ? { ...glyph, text: "•" } : glyph,
    )
    .filter((glyph) => !isNoCharacter(glyph));

/** A page's own text, and the objects that draw only trusted text. */
export const readTextLayer = (
  page: OpenPage,
  objects: PageObject[],
  images: PlacedImage[],
) => {
  const glyphs = glyphsOf(page);
  const hidden = hiddenObjects(page, objects, images);
  const suspects = suspectFonts(glyphs);
  const isDoubted = ({ style }: Glyph) =>
    style.isInvisible || hidden.has(style.object) || suspects.has(style.font);
  const trusted = glyphs.filter((glyph) => !isDoubted(glyph));
  const layer: TextLayer = {
    trusted: toRuns(withoutNameless(trusted)),
    doubted: toRuns(glyphs.filter(isDoubted)),
  };
  return {
    layer,
    trustedObjects: new Set(trusted.map(({ style }) => style.object)),
  };
};
