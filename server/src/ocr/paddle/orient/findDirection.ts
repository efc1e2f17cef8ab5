import { best, shareOf, sum } from "@right-click/common/layout/lists";
import type { Rotation } from "@right-click/common/page/words";
import {
  evidenceOf,
  type Glyph,
  isIdeograph,
  isKana,
} from "@/ocr/paddle/read/lattice";
import {
  glanceAtSets,
  type Reader,
  type Readers,
} from "@/ocr/paddle/read/reader";
import {
  angleOf,
  aspectOf,
  crosswise,
  isAlong,
  partOf,
  pointedAt,
  reversed,
  type Ribbon,
} from "@/ocr/ribbon";

/** `angle` is the way level text runs. A vertical page has columns of Chinese or Japanese. */
export type Direction = {
  angle: number;
  isVertical: boolean;
  isJapanese?: boolean;
};

export type PageTools = Readers & {
  cutIntoRows: (stacks: Ribbon[]) => Promise<Ribbon[][]>;
};

export const QUARTER_TURN = Math.PI / 2;

/** In line heights: a few words tell which way is up. */
const SAMPLE_LENGTH = 6;
/** A shorter line's shape does not show which way it runs. */
const STUB_LENGTH = 1.3;

/** How much more evidence the other way up needs to win, and one way to end the search. */
const NEAR_TIE = { share: 0.15, margin: 0.5 };
const CLEAR_LEAD = { factor: 1.5, margin: 3 };
/** For each glyph. */
const JUNK_EVIDENCE = 0.2;
/** Of a sample's evidence: with this much in its rows, it is a column. */
const STACKED_EVIDENCE = 0.4;
const LEAST_KANA_SHARE = 0.15;

/** The axis that most of the text lies along. */
const mainAxis = (lines: Ribbon[]) => {
  // At four times the angle, lines and the columns that cross them agree.
  const [sin, cos] = [Math.sin, Math.cos].map((wave) =>
    sum(lines, (line) => aspectOf(line) * wave(4 * angleOf(line))),
  );
  const grid = Math.atan2(sin, cos) / 4;
  return (
    best([grid, grid + QUARTER_TURN], (axis) =>
      sum(lines, (line) => (isAlong(line, axis) ? aspectOf(line) : 0)),
    ) ?? grid
  );
};

const samplesAlong = (lines: Ribbon[], angle: number, count: number) =>
  lines
    .filter((line) => isAlong(line, angle))
    .sort((a, b) => aspectOf(b) - aspectOf(a))
    .slice(0, count)
    .map((line, i) => {
      const share = Math.min(1, SAMPLE_LENGTH / aspectOf(line));
      // The longest lines may be dots in the middle, with words only at an end.
      const start = (1 - share) * [0, 0.5, 1][i % 3];
      return partOf(pointedAt(line, angle), start, start + share);
    });

/** The better way to read the samples, then the worse. A near tie, as "808" gives, leaves them be. */
const readBothWays = async (read: Reader, samples: Ribbon[]) => {
  const sets = [samples, samples.map(reversed)];
  const [ahead, back] = (await glanceAtSets(read, sets)).map((glyphs, i) => ({
    turn: i * Math.PI,
    samples: sets[i],
    glyphs,
    evidence: evidenceOf(
      glyphs.filter(({ text }) => /[\p{L}\p{N}]/u.test(text)),
    ),
  }));
  const doubt = NEAR_TIE.share * Math.abs(ahead.evidence) + NEAR_TIE.margin;
  return back.evidence > ahead.evidence + doubt ? [back, ahead] : [ahead, back];
};

type Trial = { glyphs: Glyph[]; evidence: number };

const isJunk = ({ glyphs, evidence }: Trial) =>
  evidence < JUNK_EVIDENCE * glyphs.length;

const clearlyLeads = (trial: Trial, other: Trial) =>
  trial.evidence >
  CLEAR_LEAD.factor * Math.max(0, other.evidence) + CLEAR_LEAD.margin;

/** A table's column of "A" and "B" has letters too, but few different ones. */
const isProse = (glyphs: Glyph[]) => {
  const letters = glyphs
    .map(({ text }) => text)
    .filter((text) => /\p{Script=Latin}/u.test(text));
  return letters.length > 0.6 * glyphs.length && new Set(letters).size >= 10;
};

/** A table's only long lines may be its turned headings. Then its short cells tell which way is up. */
const areStubsUpright = async (
  lines: Ribbon[],
  sideways: number,
  level: number,
  read: Reader,
) => {
  const stubs = lines.filter(
    (line) => isAlong(line, sideways) && aspectOf(line) < STUB_LENGTH,
  );
  if (stubs.length < lines.length / 3) return false;
  const samples = samplesAlong(stubs, sideways, 8);
  const [turned, upright] = (
    await glanceAtSets(read, [
      samples,
      samples.map((stub) => pointedAt(crosswise(stub), level)),
    ])
  ).map((glyphs) => ({ glyphs, evidence: evidenceOf(glyphs) }));
  return clearlyLeads(upright, turned);
};

/**
 * Finds which way up the page is by reading a few long lines both ways. The
 * readers also take a column of upright glyphs for a line, so unless the samples
 * are plainly prose, they are cut into rows and tried that way as well.
 */
export const findDirection = async (
  lines: Ribbon[],
  tools: PageTools,
  told?: Rotation,
): Promise<Direction> => {
  const axis = mainAxis(lines);
  const upright = (-(told ?? 0) * Math.PI) / 180;
  const quarterTurns = Math.round((upright - axis) / QUARTER_TURN);
  /** Of the four ways along and across the axis, the nearest to upright. */
  const level = axis + quarterTurns * QUARTER_TURN;
  const isMostlyLevel = quarterTurns % 2 === 0;
  const expected = isMostlyLevel ? level : level + QUARTER_TURN;

  const [better, worse] = await readBothWays(
    tools.quick,
    samplesAlong(lines, expected, 3),
  );
  if (isProse(better.glyphs) && clearlyLeads(better, worse)) {
    const angle = expected + better.turn;
    const isUpright =
      told !== undefined ||
      (!isMostlyLevel &&
        (await areStubsUpright(lines, angle, level, tools.quick)));
    return { angle: isUpright ? level : angle, isVertical: false };
  }

  const [whole] = await readBothWays(
    tools.careful,
    samplesAlong(lines, expected, 4),
  );
  const hasIdeographs = shareOf(whole.glyphs, isIdeograph) > 0.5;
  const isJapanese =
    hasIdeographs && shareOf(whole.glyphs, isKana) > LEAST_KANA_SHARE;
  if (told !== undefined)
    return {
      angle: level,
      isVertical: hasIdeographs && !isMostlyLevel,
      isJapanese,
    };
  const angle = expected + whole.turn;
  if (isMostlyLevel && !whole.turn && !isJunk(whole))
    return { angle, isVertical: false, isJapanese };

  // If the samples are true lines, their rows hold glyphs on their sides, which read best backwards.
  const [rows] = await readBothWays(
    tools.careful,
    (await tools.cutIntoRows(whole.samples)).flat(),
  );
  // Junk every way up, as a script that the readers lack gives, is no reason to turn.
  if (isJunk(whole)) {
    const doRowsLead = isMostlyLevel
      ? clearlyLeads(rows, whole)
      : rows.evidence > Math.max(0, whole.evidence);
    if (isJunk(rows) || !doRowsLead)
      return { angle: expected, isVertical: false };
    return { angle: angle - QUARTER_TURN + rows.turn, isVertical: false };
  }
  const isStacked =
    !rows.turn &&
    (hasIdeographs || rows.evidence > STACKED_EVIDENCE * whole.evidence);
  return isStacked
    ? { angle: angle - QUARTER_TURN, isVertical: hasIdeographs, isJapanese }
    : { angle, isVertical: false, isJapanese };
};
