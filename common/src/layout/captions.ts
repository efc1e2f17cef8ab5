import { lastOf, lowest } from "./lists";
import { extentOf, lengthOf, overlapOf, type Piece } from "./piece";
import { SUBHEAD_SCALE, type Setting } from "./setting";
import { endsSentence, startsCaption, startsInLowerCase } from "./wording";

const LONGEST_CAPTION = 8;
/** In sizes, from a picture's edge to the middle of the first line. */
const FARTHEST_CAPTION = 2.2;

/** Lines that are labelled as a caption, or stand under a picture and are not its article. */
export const isCaption = (
  lines: Piece[],
  { ink, isSmaller, prose, scaleOf }: Setting,
): boolean => {
  const [first] = lines;
  if (!first || lines.length > LONGEST_CAPTION) return false;
  if (startsCaption(first.text)) return true;
  if (startsInLowerCase(first.text) || scaleOf(lines) > SUBHEAD_SCALE)
    return false;
  if ((prose.get(first)?.lineCount ?? 0) > LONGEST_CAPTION && !isSmaller(lines))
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
