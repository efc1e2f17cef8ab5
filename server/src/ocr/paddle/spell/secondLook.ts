import clamp from "lodash/clamp.js";
import {
  isIdeograph,
  isKana,
  type Lattice,
  likeliestGlyphs,
} from "@/ocr/paddle/read/lattice";
import type { Excerpt } from "@/ocr/paddle/read/readLines";
import { crowdingOf } from "@/ocr/paddle/spell/crowding";
import { choose } from "@/ocr/paddle/spell/choose";
import type { Oddness } from "@/ocr/paddle/spell/oddness";
import {
  spacesOf,
  spellingsWithin,
  splitAt,
  type Stretch,
  within,
} from "@/ocr/paddle/spell/stretches";
import { aspectOf, partOf, type Ribbon } from "@/ocr/ribbon";

/** In line heights: the careful reader is shown a little of each neighbouring word. */
const CONTEXT = 0.5;

/** In line heights: how far apart two readers may place the same space. */
const SLACK = 0.4;

const GREATEST_WIDENING = 1.6;

const QUICK_READER_WEIGHT = 0.15;

/** Joins stretches so near that reading them apart would cost more. */
export const joinNear = (stretches: Stretch[]) => {
  const joined: Stretch[] = [];
  for (const { from, to } of stretches) {
    const last = joined.at(-1);
    if (last && from - last.to <= 2 * CONTEXT + 0.5) last.to = to;
    else joined.push({ from, to });
  }
  return joined;
};

const startOf = ({ from }: Stretch) => Math.max(0, from - CONTEXT);

/** What the careful reader is shown of a stretch. Narrow type is widened. */
export const excerptOf = (
  line: Ribbon,
  stretch: Stretch,
  quick: Lattice,
): Excerpt => {
  const length = aspectOf(line);
  const end = Math.min(length, stretch.to + CONTEXT);
  const glyphs = likeliestGlyphs(within(quick, stretch));
  return {
    ...partOf(line, startOf(stretch) / length, end / length),
    widening: clamp(crowdingOf(glyphs), 1, GREATEST_WIDENING),
    hasNoIdeographs: !quick.some(({ options }) => options.some(isIdeograph)),
  };
};

/**
 * Spells a stretch from the quick reading of its line and the careful reading
 * of `excerptOf` it, word by word between the spaces that both saw.
 */
export const reconsider = (
  stretch: Stretch,
  quick: Lattice,
  closeUp: Lattice,
  oddness: Oddness,
) => {
  const careful = closeUp.map((step) => ({
    ...step,
    at: step.at + startOf(stretch),
  }));
  const carefulSpaces = spacesOf(careful, 0);
  const twinOf = (place: number) =>
    carefulSpaces.find((at) => Math.abs(at - place) < SLACK);
  const isJapanese = careful.some(({ options }) => isKana(options[0]));
  const weight = isJapanese ? 0 : QUICK_READER_WEIGHT;
  const sharedSpaces = spacesOf(quick).filter((at) => twinOf(at) !== undefined);
  return splitAt(stretch, sharedSpaces).map((word) => {
    const twin = {
      from: twinOf(word.from) ?? word.from,
      to: twinOf(word.to) ?? word.to,
    };
    const opinions = [
      { spellings: spellingsWithin(quick, word), weight },
      { spellings: spellingsWithin(careful, twin), weight: 1 - weight },
    ];
    return { ...word, choice: choose(opinions, oddness) };
  });
};
