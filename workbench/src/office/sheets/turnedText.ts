import type { Worksheet } from "@silurus/ooxml/xlsx";

import type { Pen } from "../../image/canvas";

const LINE_HEIGHT = 1.2;
/** In pixels, between the text and its cell's edges. */
const PADDING = 2;
const SHRINK_STEP = 0.9;
const SMALLEST_SCALE = 0.3;

const keyOf = (text: string) => text.replace(/\s/g, "");

/** The texts of the cells that are turned. Each loses its runs, so that it is drawn in one call. */
export const collectTurnedTexts = (
  { rows }: Worksheet,
  isTurned: boolean[],
) => {
  const texts = new Set<string>();
  for (const { value, styleIndex = 0 } of rows.flatMap(({ cells }) => cells)) {
    if (value.type !== "text" || !isTurned[styleIndex]) continue;
    delete value.runs;
    texts.add(keyOf(value.text));
  }
  return texts;
};

const wrap = (text: string, fits: (line: string) => boolean) =>
  text.split(/\r?\n/).flatMap((paragraph) =>
    paragraph
      .trim()
      .split(/ +/)
      .reduce<string[]>((lines, word) => {
        const longer = `${lines.at(-1)} ${word}`;
        return lines.length > 0 && fits(longer)
          ? [...lines.slice(0, -1), longer]
          : [...lines, word];
      }, []),
  );

/**
 * The renderer draws turned text as one line through its cell's middle, and clips
 * it there. This makes the pen wrap it, and shrink it if that is not enough.
 */
export const wrapTurnedTexts = (pen: Pen, texts: Set<string>) => {
  const [rect, fillText] = [pen.rect.bind(pen), pen.fillText.bind(pen)];
  let cell = { width: 0, height: 0 };
  pen.rect = (x, y, width, height) => {
    cell = { width: width - PADDING, height: height - PADDING };
    rect(x, y, width, height);
  };
  pen.fillText = (text, x, y, maxWidth) => {
    const { a, b } = pen.getTransform();
    if (b === 0 || x !== 0 || y !== 0 || !texts.has(keyOf(text)))
      return fillText(text, x, y, maxWidth);

    const [cos, sin] = [a, b].map((part) => Math.abs(part) / Math.hypot(a, b));
    const step = LINE_HEIGHT * Number(/[\d.]+(?=px)/.exec(pen.font)?.[0]);
    const fits = (lines: string[], scale: number) => {
      const length = Math.max(
        ...lines.map((line) => pen.measureText(line).width),
      );
      const depth = lines.length * step;
      return (
        scale * (length * cos + depth * sin) <= cell.width &&
        scale * (length * sin + depth * cos) <= cell.height
      );
    };
    const linesAt = (scale: number) =>
      wrap(text, (line) => fits([line], scale));
    let scale = 1;
    while (scale > SMALLEST_SCALE && !fits(linesAt(scale), scale))
      scale *= SHRINK_STEP;
    const lines = linesAt(scale);
    pen.scale(scale, scale);
    lines.forEach((line, index) =>
      fillText(line, 0, (index - (lines.length - 1) / 2) * step),
    );
  };
};
