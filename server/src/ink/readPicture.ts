import type { PageInk } from "@right-click/common/page/ink";
import { takeSecondLook } from "@/ink/doubts/secondLook";
import type { Engine, Reading } from "@/ocr/engine";

export type InkedReading = Reading & { ink: PageInk };

/** Has an engine read a picture, and accounts for the ink that its words leave over. */
export const readPicture = async (
  engine: Engine,
  ...[page, hints, workers]: Parameters<Engine>
): Promise<InkedReading> => {
  const reading = await engine(page, hints, workers);
  const survey = await workers.run("surveyInk", { page, runs: reading.runs });
  // A page in a script that cannot be read is reported as a whole.
  const doubts = reading.unreadScript ? [] : survey.doubts;
  const { runs, unread } = await takeSecondLook(
    page,
    { ...survey, doubts },
    reading.readMore,
  );
  return { ...reading, runs, ink: { ...survey.ink, unread } };
};
