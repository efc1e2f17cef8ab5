import { tagAt } from "@right-click/common/pictures/binary";

import { sniffFormat } from "./sniffFormat";

/** Every format but GIF says so within its first chunks. */
const HEAD_BYTES = 8192;
const ANIMATED_HEAD =
  /^\x89PNG(?:(?!IDAT).)*acTL|^RIFF.{4}WEBPVP8X(?:(?!VP8[ L]).)*ANIM|^.{4}ftyp(avis|msf1)/s;

/** Each frame of a GIF has its delay in a block of 21 F9 04, four bytes and a zero. */
const hasTwoFrames = (gif: Uint8Array) => {
  let frames = 0;
  for (let at = 0; frames < 2 && (at = gif.indexOf(0xf9, at + 1)) > 0;) {
    if (gif[at + 1] === 4 && /^!.{6}\0[!,]/s.test(tagAt(gif, at - 1, 9)))
      frames++;
  }
  return frames === 2;
};

export const isAnimated = (bytes: Uint8Array) =>
  sniffFormat(bytes) === "gif"
    ? hasTwoFrames(bytes)
    : ANIMATED_HEAD.test(tagAt(bytes, 0, HEAD_BYTES));
