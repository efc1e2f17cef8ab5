import type { TextRun, Word } from "@right-click/common/page/words";
import type { Glyph } from "@/ocr/paddle/read/readLines";
import { aspectOf, boxBetween, type Ribbon } from "@/ocr/ribbon";

const IDEOGRAPH = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u;

export const toRuns = (
  ribbon: Ribbon,
  glyphs: Glyph[],
  isVertical: boolean,
): TextRun[] => {
  const unit = 1 / aspectOf(ribbon);
  const groups: { glyphs: Glyph[]; isJoined: boolean }[] = [];
  glyphs.forEach((glyph, i) => {
    if (!glyph.text.trim()) return;
    const isJoined = Boolean(glyphs[i - 1]?.text.trim());
    if (isJoined && !IDEOGRAPH.test(glyph.text))
      groups[groups.length - 1].glyphs.push(glyph);
    else groups.push({ glyphs: [glyph], isJoined });
  });
  const runs: TextRun[] = [];
  const tight = { ...ribbon, height: ribbon.height * 0.8 };
  let previousEnd = -Infinity;
  groups.forEach((group, i) => {
    const first = group.glyphs[0];
    const last = group.glyphs[group.glyphs.length - 1];
    const half = (glyph: Glyph) =>
      (IDEOGRAPH.test(glyph.text) ? 0.38 : 0.2) * unit;
    const next = groups[i + 1]?.glyphs[0].at ?? Infinity;
    const from = Math.max(0, previousEnd, first.at - half(first));
    const to = Math.min(1, (last.at + next) / 2, last.at + half(last));
    const word: Word = {
      text: group.glyphs.map(({ text }) => text).join(""),
      box: boxBetween(tight, from, to),
      confidence: Math.min(...group.glyphs.map(({ confidence }) => confidence)),
      ...(group.isJoined && { isJoinedToPrevious: true }),
    };
    if (from - previousEnd > 1.5 * unit && !group.isJoined)
      runs.push({ words: [], ...(isVertical && { isVertical }) });
    runs[runs.length - 1].words.push(word);
    previousEnd = to;
  });
  return runs;
};
