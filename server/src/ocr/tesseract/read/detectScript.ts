import { sum } from "@right-click/common/layout/lists";
import type { Ribbon } from "@/ocr/ribbon";
import type { Plane } from "@/ink/inkMask";
import { scriptDetector } from "@/ocr/tesseract/languages";
import { ENGINE_MODE, withSession } from "@/ocr/tesseract/read/core";
import { LINE_HEIGHT, lineImage } from "@/ocr/tesseract/read/lineImage";
import type { Raster } from "@/pixels/raster";

const SYNONYMS: Partial<Record<string, string>> = {
  Fraktur: "Latin",
  Han: "Chinese",
  Hangul: "Korean",
  Hiragana: "Japanese",
  Katakana: "Japanese",
};

const LINE_PITCH = Math.round(1.5 * LINE_HEIGHT);

/** Sets the lines one below another, clear of whatever else is on the page. */
const stackLines = (lines: Plane[]) => {
  const width = Math.max(...lines.map((line) => line.width));
  const height = (lines.length + 1) * LINE_PITCH;
  const data = new Uint8Array(width * height).fill(255);
  lines.forEach((line, index) => {
    for (let y = 0; y < line.height; y++)
      data.set(
        line.data.subarray(y * line.width, (y + 1) * line.width),
        (index * LINE_PITCH + LINE_HEIGHT + y) * width,
      );
  });
  return { data, width, height };
};

/** Writing has its ink along the middle of its line; texture has it everywhere. */
const isWriting = (lines: Plane[]) => {
  const inkBetween = (from: number, to: number) =>
    sum(lines, ({ data, width }) =>
      data
        .subarray(from * LINE_HEIGHT * width, to * LINE_HEIGHT * width)
        .reduce((ink, value) => ink + 255 - value, 0),
    );
  return (
    inkBetween(3 / 8, 5 / 8) > 2 * (inkBetween(0, 1 / 8) + inkBetween(7 / 8, 1))
  );
};

/** Names the script of some lines, such as "Thai", by the shapes of their letters. */
export const detectScript = ({
  page,
  ribbons,
}: {
  page: Raster;
  ribbons: Ribbon[];
}) =>
  withSession(scriptDetector, ENGINE_MODE.legacy, (session, show, core) => {
    session.SetVariable("min_characters_to_try", "8");
    const lines = ribbons.map((ribbon) => lineImage(page, ribbon));
    show(stackLines(lines));
    const results = new core.OSResults();
    const isFound = session.DetectOS(results);
    const { script_id: id, sconfidence: confidence } = results.best_result;
    const name = isFound
      ? results.unicharset.get_script_from_script_id(id)
      : "";
    core.destroy(results);
    return {
      name: SYNONYMS[name] ?? name,
      confidence: name ? confidence : 0,
      isWriting: isWriting(lines),
    };
  });
