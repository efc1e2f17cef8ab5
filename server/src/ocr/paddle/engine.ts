import { shareOf } from "@right-click/common/layout/lists";
import type { Engine, Reading } from "@/ocr/engine";
import { findLines } from "@/ocr/paddle/detect/findLines";
import { faceLines } from "@/ocr/paddle/orient/faceLines";
import {
  findDirection,
  type PageTools,
} from "@/ocr/paddle/orient/findDirection";
import { type Glyph, isIdeograph, meanChance } from "@/ocr/paddle/read/lattice";
import { createReader, withColumns } from "@/ocr/paddle/read/reader";
import { spellLine, spellLines } from "@/ocr/paddle/spell/spellLines";
import { toRuns } from "@/ocr/paddle/toRuns";
import { isAlong } from "@/ocr/ribbon";
import type { Raster } from "@/pixels/raster";

/** The folder of each model. */
export type PaddleModels = Record<
  "tiny_det" | "tiny_rec" | "small_rec",
  string
>;

/** The readers were trained on several heights, and lose little below their usual 48. */
const QUICK_PIXELS = { rows: 40, columns: 40 };
const CAREFUL_PIXELS = { rows: 48, columns: 40 };

/** Specks, rules and ornaments read as a glyph or two, so those must be surer than a line. */
const LEAST_CHANCE = { line: 0.6, scrap: 0.7, strayIdeograph: 0.99 };
/** Of its glyphs, on a page that has Chinese or Japanese. */
const LEAST_IDEOGRAPH_SHARE = 0.05;

const isText = (glyphs: Glyph[], pageHasIdeographs: boolean) => {
  if (glyphs.length > 2) return meanChance(glyphs) > LEAST_CHANCE.line;
  const isOutOfPlace = !pageHasIdeographs && glyphs.some(isIdeograph);
  return (
    meanChance(glyphs) > LEAST_CHANCE[isOutOfPlace ? "strayIdeograph" : "scrap"]
  );
};

/** PP-OCRv6: find the lines, turn them the right way, and spell them. */
export const createPaddleEngine =
  (models: PaddleModels): Engine =>
  async (page, hints, workers) => {
    const carefulOn = (picture: Raster, isJapanese?: boolean) =>
      createReader(
        {
          folder: models.small_rec,
          ...CAREFUL_PIXELS,
          ...(isJapanese && { isJapanese }),
        },
        picture,
        workers,
      );
    const tools: PageTools = {
      quick: createReader(
        { folder: models.tiny_rec, ...QUICK_PIXELS },
        page,
        workers,
      ),
      careful: carefulOn(page),
      cutIntoRows: (stacks) => workers.run("cutIntoRows", { page, stacks }),
    };
    const found = await findLines(models.tiny_det, page, workers);
    const direction = await findDirection(found, tools, hints.rotation);
    const lines = await faceLines(found, direction, tools);
    const { spelled, oddness } = await (direction.isJapanese ||
    direction.isVertical
      ? spellLines(
          lines,
          withColumns(carefulOn(page, direction.isJapanese), direction.angle),
        )
      : spellLines(lines, tools.quick, tools.careful));
    const glyphsByLine = spelled.map((words) =>
      words.flatMap(({ glyphs }) => glyphs),
    );
    const hasIdeographs =
      shareOf(glyphsByLine.flat(), isIdeograph) > LEAST_IDEOGRAPH_SHARE;
    const runs = lines.flatMap((line, i) => {
      if (!isText(glyphsByLine[i], hasIdeographs)) return [];
      const isVertical =
        !isAlong(line, direction.angle) &&
        (direction.isVertical || glyphsByLine[i].some(isIdeograph));
      return toRuns(line, spelled[i]).map((run) =>
        isVertical ? { ...run, isVertical } : run,
      );
    });
    const readMore: Reading["readMore"] = async (picture, more) => {
      const careful = carefulOn(picture, direction.isJapanese);
      const read = more.map(async (line) =>
        toRuns(
          line,
          await spellLine(
            { ...line, hasNoIdeographs: !hasIdeographs },
            careful,
            oddness,
          ),
        ),
      );
      return (await Promise.all(read)).flat();
    };
    return { lines, runs, readMore };
  };
