/** In g, gravity included. Walking stays under 1.5. */
const JOLT = 2;
const JOLTS_IN_A_SHAKE = 3;
const SHAKE_MS = 1000;

/** Takes each sample of acceleration, and says if it completes a shake. One bump is not a shake. */
export const createShakeDetector = () => {
  let joltTimes: number[] = [];
  let wasJolted = false;

  return (acceleration: number, nowMs: number) => {
    const isJolted = acceleration > JOLT;
    joltTimes = joltTimes.filter((time) => nowMs - time < SHAKE_MS);
    if (isJolted && !wasJolted) joltTimes.push(nowMs);
    wasJolted = isJolted;
    if (joltTimes.length < JOLTS_IN_A_SHAKE) return false;
    joltTimes = [];
    return true;
  };
};
