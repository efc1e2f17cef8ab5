import { splitBefore } from "@right-click/common/layout/lists";
import {
  NO_CHARACTER,
  type TextLayer,
} from "@right-click/common/page/mergeText";
import { withAccentsOnLetters } from "@/documents/pdf/accents";
import type { PlacedImage } from "@/documents/pdf/artwork";
import { isNoCharacter, suspectFonts } from "@/documents/pdf/garbling";
import { inLineOrder } from "@/documents/pdf/glyphOrder";
import { groupGlyphs, type Piece, toRun } from "@/documents/pdf/glyphRuns";
import { type Glyph, glyphsOf, isInvisibleText } from "@/documents/pdf/glyphs";
import { markLetterSpacing } from "@/documents/pdf/letterSpacing";
import { suspectLigatures } from "@/documents/pdf/ligatures";
import type { OpenPage } from "@/documents/pdf/openPage";
import { boundsOf, type PageObject } from "@/documents/pdf/pageObjects";
import {
  joinMixedRuns,
  withRightToLeftMended,
} from "@/documents/pdf/rightToLeft";
import { markSuperscripts } from "@/documents/pdf/superscripts";
import { closeUpSyllables } from "@/documents/pdf/syllables";
import { withTickBoxes } from "@/documents/pdf/tickBoxes";
import { shareWithin } from "@/documents/rect";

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

const mendedGlyphs = (page: OpenPage) => {
  const glyphs = inLineOrder(
    withAccentsOnLetters(withRightToLeftMended(glyphsOf(page))),
  );
  closeUpSyllables(glyphs);
  markLetterSpacing(glyphs);
  markSuperscripts(glyphs);
  return withTickBoxes(page, glyphs);
};

/** Signs that have no name, such as the parts of a tall bracket, spell nothing. */
const withoutNameless = (run: Piece[]) =>
  run
    .map((word) => {
      if (!NO_CHARACTER.test(word.text)) return word;
      const named = word.glyphs.filter((glyph) => !isNoCharacter(glyph));
      const text = named.map((glyph) => glyph.text).join("");
      return { ...word, text };
    })
    .filter(({ text }) => text);

const objectsIn = (runs: Piece[][]) => {
  const objects = new Set<number>();
  let last: Glyph["style"] | undefined;
  for (const run of runs)
    for (const word of run)
      for (const { style } of word.glyphs)
        if (style !== last) objects.add((last = style).object);
  return objects;
};

/** A page's own text, the objects that OCR need not see, and the places that it must. */
export const readTextLayer = (
  page: OpenPage,
  objects: PageObject[],
  images: PlacedImage[],
) => {
  const glyphs = mendedGlyphs(page);
  const runs = joinMixedRuns(groupGlyphs(glyphs));
  const words = runs.flat();
  const hidden = hiddenObjects(page, objects, images);
  const fonts = suspectFonts(glyphs);
  const ligatures = suspectLigatures(words);
  const isSuspect = (glyph: Glyph) =>
    glyph.style.isInvisible ||
    hidden.has(glyph.style.object) ||
    fonts.has(glyph.style.font) ||
    ligatures.has(glyph);
  const doubted = new Set(words.filter((word) => word.glyphs.some(isSuspect)));
  const stretches = runs.flatMap((run) =>
    splitBefore(
      run,
      (word, [first]) => doubted.has(word) !== doubted.has(first),
    ),
  );
  const layer: TextLayer = {
    trusted: stretches
      .filter(([word]) => !doubted.has(word))
      .map(withoutNameless)
      .filter((run) => run.length > 0)
      .map(toRun),
    doubted: stretches.filter(([word]) => doubted.has(word)).map(toRun),
  };
  // A doubted word is read best within its whole line.
  const toRead = runs.filter((run) => run.some((word) => doubted.has(word)));
  const needed = objectsIn(toRead);
  const spelling = objectsIn(runs.map(withoutNameless));
  const unneeded = [...spelling].filter(
    (object) => object && !needed.has(object),
  );
  const drawn = objectsIn(toRead.filter(([word]) => !word.style.isInvisible));
  // Under a hidden layer, drawn text may have been made to spell nothing.
  const hasHiddenLayer = toRead.some(([word]) => word.style.isInvisible);
  const isMute = ({ kind, handle }: PageObject) =>
    hasHiddenLayer &&
    kind === "text" &&
    !spelling.has(handle) &&
    !isInvisibleText(page.pdfium, handle);
  return {
    layer,
    unneeded,
    drawnDoubts: objects
      .filter((object) => drawn.has(object.handle) || isMute(object))
      .map((object) => boundsOf(page.pdfium, object)),
  };
};
