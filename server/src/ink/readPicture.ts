import type { PageInk } from "@right-click/common/page/ink";
import type { Engine, Reading } from "@/ocr/engine";

export type InkedReading = Reading & { ink: PageInk };

/** Has an engine read a picture, and accounts for the ink that its words leave over. */
export const readPicture = async (
  engine: Engine,
  ...[page, hints, workers]: Parameters<Engine>
): Promise<InkedReading> => {
  const reading = await engine(page, hints, workers);
  const ink = await workers.run("surveyInk", { page, runs: reading.runs });
  return { ...reading, ink };
};
