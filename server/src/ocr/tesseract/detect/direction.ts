import { type Mark, middleOf } from "@/ink/marks";

/** Letters this many heights apart still vote. */
const REACH = 7;
const MAX_VOTERS = 1500;
/** In degrees: how far a vote spreads, and the slope that one letter alone can suggest. */
const VOTE_SPREAD = 4;
const LONE_LETTER_DOUBT = 40;

/**
 * The angle along which letters line up with their neighbours, in radians from
 * -45° to 45°. Text may run along it or across it, either way round.
 */
export const tiltOf = (letters: Mark[], letterHeight: number) => {
  const centres = letters
    .map((mark) => ({ x: (mark.left + mark.right) / 2, y: middleOf(mark) }))
    .sort((a, b) => a.y - b.y);
  const reach = REACH * letterHeight;
  const votes = new Float64Array(180);
  const step = Math.ceil(centres.length / MAX_VOTERS);
  for (let index = 0; index < centres.length; index += step) {
    const { x, y } = centres[index];
    for (
      let other = index + 1;
      other < centres.length && centres[other].y - y < reach;
      other++
    ) {
      const [dx, dy] = [centres[other].x - x, centres[other].y - y];
      if (dx * dx + dy * dy < reach * reach)
        votes[Math.round((Math.atan2(dy, dx) * 180) / Math.PI) % 180] += 1;
    }
  }
  const smoothed = votes.map((_, degrees) => {
    let sum = 0;
    for (let offset = -VOTE_SPREAD; offset <= VOTE_SPREAD; offset++)
      sum +=
        votes[(degrees + offset + 180) % 180] *
        (VOTE_SPREAD + 1 - Math.abs(offset));
    return sum;
  });
  const degrees = smoothed.indexOf(Math.max(...smoothed));
  const tilt = ((degrees + 45) % 90) - 45;
  // A few letters of unequal height suggest a slope that is not there.
  const doubt = 1 + LONE_LETTER_DOUBT / Math.max(1, letters.length);
  return Math.abs(tilt) <= doubt ? 0 : (tilt * Math.PI) / 180;
};
