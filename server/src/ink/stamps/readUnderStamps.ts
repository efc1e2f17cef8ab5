import { shareOf } from "@right-click/common/layout/lists";
import { centreOf } from "@right-click/common/page/geometry";
import { wordsIn } from "@right-click/common/page/runs";
import type { Quad, Word } from "@right-click/common/page/words";
import { cornersOf } from "@/documents/rect";
import { holds } from "@/ink/boxes";
import type { Engine, Reading } from "@/ocr/engine";

const SURE = 0.9;

const isSure = ({ confidence }: Word) => confidence >= SURE;

/**
 * Reads a picture, and again without the coloured stamps that spoil its words.
 * Gives the better reading, the picture that it is of, and the stamps left out.
 */
export const readUnderStamps = async (
  engine: Engine,
  ...[page, hints, workers]: Parameters<Engine>
) => {
  const reading = await engine(page, hints, workers);
  const asItIs = { page, reading, stamps: [] };
  const words = wordsIn(reading.runs).flatMap((word) =>
    isSure(word) ? [] : [word.box],
  );
  if (page.channels === 1 || words.length === 0) return asItIs;
  const lifted = await workers.run("liftStamps", { page, words });
  if (!lifted) return asItIs;
  const { bare, stamps } = lifted;
  const second = await engine(bare, hints, workers);
  const [before, after] = [reading, second].map(({ runs }: Reading) =>
    wordsIn(runs).filter(({ box }) =>
      stamps.some((stamp) => holds(stamp, centreOf(box))),
    ),
  );
  const isBetter =
    after.filter(isSure).length > before.filter(isSure).length &&
    shareOf(after, isSure) > shareOf(before, isSure);
  return isBetter
    ? {
        page: bare,
        reading: second,
        stamps: stamps.map((stamp) => cornersOf(stamp) as Quad),
      }
    : asItIs;
};
