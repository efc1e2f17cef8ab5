import { lastOf, lowest } from "./lists";
import { extentOf, lengthOf, overlapOf, type Piece } from "./piece";
import { SUBHEAD_SCALE, type Setting } from "./setting";
import { endsSentence, startsInLowerCase } from "./wording";

/** "Figure 2 shows" starts a sentence of the text, and "Figure 2. Yield" a caption. */
const LABEL =
  /^(?:(?:Fig|FIG|Tab|TAB|Abb|Chart|Plate|Photo|Foto|Cuadro|Gráfico|Exhibit|Рис)\p{L}*\.?|[图圖図表]) ?[\dIVX]+(?:[.-]\d+)*(?:[.:]? ?$|[.:]? [^a-z]|[.:] )|^(?:Photo|PHOTO|Foto)\p{L}*:/u;
const LONGEST_CAPTION = 8;
/** In sizes, from a picture's edge to the middle of the first line. */
const FARTHEST_CAPTION = 2.2;

/** Lines that are labelled as a caption, or stand under a picture and are not its article. */
export const isCaption = (
  lines: Piece[],
  { ink, isSmaller, scaleOf }: Setting,
): boolean => {
  const [first] = lines;
  if (!first || lines.length > LONGEST_CAPTION) return false;
  if (LABEL.test(first.text)) return true;
  if (startsInLowerCase(first.text) || scaleOf(lines) > SUBHEAD_SCALE)
    return false;
  const extent = extentOf(lines);
  const drop = lowest(
    ink.pictures.filter(
      (box) =>
        box.bottom < first.y + first.size &&
        overlapOf(box, extent) > 0.8 * lengthOf(extent),
    ),
    (box) => first.y - box.bottom,
  );
  return (
    drop < FARTHEST_CAPTION * first.size &&
    (isSmaller(lines) ||
      lines.length === 1 ||
      (lines.length === 2 && endsSentence(lastOf(lines).text)))
  );
};
