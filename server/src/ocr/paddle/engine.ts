import type { Rotation } from "@right-click/common/page/words";
import type { Engine } from "@/ocr/engine";
import { findLines } from "@/ocr/paddle/detect/findLines";
import type { Glyph } from "@/ocr/paddle/read/readLines";
import { toRuns } from "@/ocr/paddle/read/toRuns";
import { angleOf, aspectOf, partOf, reversed, type Ribbon } from "@/ocr/ribbon";

export type PaddleModels = Record<
  "tiny_det" | "tiny_rec" | "small_det" | "small_rec",
  string
>;

const evidence = (glyphs: Glyph[]) =>
  glyphs.reduce((sum, g) => sum + g.confidence ** 4, 0);
const mean = (glyphs: Glyph[]) =>
  glyphs.reduce((sum, g) => sum + g.confidence, 0) / glyphs.length;

export const createPaddleEngine =
  (models: PaddleModels): Engine =>
  async (page, hints, workers) => {
    const read = async (model: string, ribbons: Ribbon[]) =>
      (
        await Promise.all(
          ribbons.map((ribbon) =>
            workers.run("readLines", { model, page, ribbons: [ribbon] }),
          ),
        )
      ).flat();
    const found = await findLines(models, page, workers);
    const isSteep = (ribbon: Ribbon) =>
      Math.abs(Math.sin(angleOf(ribbon))) > Math.SQRT1_2;
    const total = (ribbons: Ribbon[]) =>
      ribbons.reduce((sum, ribbon) => sum + aspectOf(ribbon), 0);
    const downwards = found.map((r) =>
      isSteep(r) && angleOf(r) < 0 ? reversed(r) : r,
    );
    const orient = async (ribbons: Ribbon[]) => {
      const probes = [...ribbons]
        .sort((a, b) => aspectOf(b) - aspectOf(a))
        .slice(0, 4)
        .map((r) => partOf(r, 0, Math.min(1, 8 / aspectOf(r))));
      const [ahead, back] = await Promise.all(
        [probes, probes.map(reversed)].map((list) =>
          read(models.tiny_rec, list),
        ),
      );
      const isFlipped = evidence(back.flat()) > 1.2 * evidence(ahead.flat());
      return {
        isFlipped,
        ribbons: isFlipped ? ribbons.map(reversed) : ribbons,
      };
    };
    const [flat, steep] = await Promise.all(
      [downwards.filter((r) => !isSteep(r)), downwards.filter(isSteep)].map(
        orient,
      ),
    );
    const ribbons = [...flat.ribbons, ...steep.ribbons];
    const lines = await read(models.tiny_rec, ribbons);
    const doubted = ribbons
      .map((_, i) => i)
      .filter(
        (i) => !lines[i].length || lines[i].some((g) => g.confidence < 0.9),
      );
    (
      await read(
        models.small_rec,
        doubted.map((i) => ribbons[i]),
      )
    ).forEach((glyphs, i) => (lines[doubted[i]] = glyphs));
    const isCjk = /[\u3040-\u9fff]{4}/.test(
      lines
        .slice(flat.ribbons.length)
        .flat()
        .map((g) => g.text)
        .join(""),
    );
    const isSideways = !isCjk && total(steep.ribbons) > total(flat.ribbons);
    const rotation: Rotation =
      hints.rotation ??
      (isSideways ? (steep.isFlipped ? 90 : 270) : flat.isFlipped ? 180 : 0);
    return {
      rotation,
      lines: ribbons,
      runs: ribbons.flatMap((ribbon, i) =>
        mean(lines[i]) > 0.6
          ? toRuns(ribbon, lines[i], isCjk && isSteep(ribbon))
          : [],
      ),
    };
  };
