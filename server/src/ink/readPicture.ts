import type { PageInk } from "@right-click/common/page/ink";
import { takeSecondLook } from "@/ink/doubts/secondLook";
import { readUnderStamps } from "@/ink/stamps/readUnderStamps";
import type { Engine, Reading } from "@/ocr/engine";

export type InkedReading = Reading & { ink: PageInk };

/** Has an engine read a picture, and accounts for the ink that its words leave over. */
export const readPicture = async (
  engine: Engine,
  ...[picture, hints, workers]: Parameters<Engine>
): Promise<InkedReading> => {
  const { page, reading, stamps } = await readUnderStamps(
    engine,
    picture,
    hints,
    workers,
  );
  const survey = await workers.run("surveyInk", { page, runs: reading.runs });
  // A page in a script that cannot be read is reported as a whole.
  const doubts = reading.unreadScript ? [] : survey.doubts;
  const { runs, unread } = await takeSecondLook(
    page,
    { ...survey, doubts },
    reading.readMore,
  );
  return {
    ...reading,
    runs,
    ink: { ...survey.ink, unread: [...unread, ...stamps] },
  };
};
