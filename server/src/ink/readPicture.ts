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
  // A page in a script that cannot be read is reported as a whole, but dot leaders can pass for one.
  const { unreadScript, ...rest } = reading;
  const asAWhole = {
    ...reading,
    runs: survey.runs,
    ink: { ...survey.ink, unread: [] },
  };
  if (unreadScript && !survey.hasLeaders) return asAWhole;
  const { runs, unread } = await takeSecondLook(page, survey, reading.readMore);
  if (unreadScript && unread.length > survey.doubts.length / 4) return asAWhole;
  return {
    ...rest,
    runs,
    ink: { ...survey.ink, unread: [...unread, ...stamps] },
  };
};
