import escape from "lodash/escape.js";
import sharp from "sharp";
import { highest } from "../../common/src/layout/lists";
import { drawSheet } from "../../server/tests/support/pictures";

/** Text to set at `left` and `top`, all in heights of the type. Each item of `lines` starts a line. */
export type Frame = {
  lines: string[];
  left: number;
  top: number;
  width: number;
  align?: "right";
};

/** In pixels. */
const SIZE = 32;
const MARGIN = 2 * SIZE;

const setFrame = async (frame: Frame, font: string) => {
  const { data, info } = await sharp({
    text: {
      text: escape(frame.lines.join("\n")),
      font: `${font} ${SIZE}`,
      width: frame.width * SIZE,
      dpi: 72,
      rgba: true,
      spacing: SIZE / 4,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const indent = frame.align ? frame.width * SIZE - info.width : 0;
  const left = MARGIN + frame.left * SIZE + indent;
  const top = MARGIN + Math.round(frame.top * SIZE);
  return {
    input: data,
    left,
    top,
    right: left + info.width,
    bottom: top + info.height,
  };
};

export const drawFrames = async (frames: Frame[], font: string) => {
  const set = await Promise.all(frames.map((frame) => setFrame(frame, font)));
  return drawSheet(
    highest(set, ({ right }) => right) + MARGIN,
    highest(set, ({ bottom }) => bottom) + MARGIN,
    set,
  );
};
