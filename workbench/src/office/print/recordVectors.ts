import type { PDFImage } from "@cantoo/pdf-lib";

import type { Pen } from "../../image/canvas";
import type { Rect } from "../../image/geometry";
import type { Typeset } from "./createTypesetter";
import type { EmbedPicture } from "./embedPictures";
import { matrixOf, NotVector, numbers } from "./operators";
import { createInklessPen } from "./pens";
import { recordPath } from "./recordPath";

type Tools = { typeset: Typeset; embedPicture: EmbedPicture; window: Rect };

const CAPS = { butt: 0, round: 1, square: 2 };
const JOINS = { miter: 0, round: 1, bevel: 2 };

const refuse = () => {
  throw new NotVector();
};

/** A canvas gives a colour back as "#rrggbb" or as "rgba(r, g, b, a)". */
const channelsOf = (style: Pen["fillStyle"]) => {
  if (typeof style !== "string") return refuse();
  const hex = /^#(..)(..)(..)$/.exec(style)?.slice(1);
  return (hex?.map((pair) => `0x${pair}`) ?? style.match(/[\d.]+/g) ?? []).map(
    Number,
  );
};

const hasEffect = (pen: Pen) =>
  pen.globalCompositeOperation !== "source-over" ||
  (pen.filter ?? "none") !== "none" ||
  channelsOf(pen.shadowColor)[3] !== 0;

const lineStyleOf = (pen: Pen) => {
  const { a, b, c, d } = pen.getTransform();
  const scale = Math.sqrt(Math.abs(a * d - b * c));
  const scaled = (...lengths: number[]) =>
    numbers(...lengths.map((length) => length * scale));
  const dashes = `[${scaled(...pen.getLineDash())}] ${scaled(pen.lineDashOffset)} d`;
  return `${scaled(pen.lineWidth)} w ${CAPS[pen.lineCap]} J ${JOINS[pen.lineJoin]} j ${dashes}`;
};

/** The star that makes an operator follow the even-odd rule. */
const starOf = (rule?: Path2D | CanvasFillRule) =>
  rule instanceof Path2D ? refuse() : rule === "evenodd" ? "*" : "";

const toRect = ([x, y, width, height]: number[]) => ({ x, y, width, height });

/**
 * A canvas that turns what is drawn on it into a PDF's operators, in pixels.
 * `finish` gives nothing if any of it needs real pixels: a gradient, a shadow,
 * an emoji or a script whose letters join.
 */
export const recordVectors = (tools: Tools) => {
  const pen = createInklessPen();
  const path = recordPath(pen);
  const operators: string[] = [];
  const opacities = new Set<number>();
  const pictures: Promise<PDFImage>[] = [];
  let [depth, isVector] = [0, true];

  const paint = (style: Pen["fillStyle"], operator: string, marks: string) => {
    if (!marks) return;
    if (hasEffect(pen)) refuse();
    const [r, g, b, alpha = 1] = channelsOf(style);
    const opacity = Math.round(100 * alpha * pen.globalAlpha);
    opacities.add(opacity);
    const colour = numbers(r / 255, g / 255, b / 255);
    operators.push(`/A${opacity} gs ${colour} ${operator} ${marks}`);
  };
  const fill = (outline: string, star = "") =>
    paint(pen.fillStyle, "rg", outline && `${outline}f${star}`);
  const stroke = (outline: string) =>
    paint(pen.strokeStyle, "RG", outline && `${lineStyleOf(pen)} ${outline}S`);

  const drawImage = (picture: CanvasImageSource, ...at: number[]) => {
    if (!(picture instanceof ImageBitmap)) return refuse();
    const { width, height } = picture;
    const isPart = at.length === 8;
    const part = toRect(isPart ? at : [0, 0, width, height]);
    const to = toRect(isPart ? at.slice(4) : [...at, width, height]);
    if (!(part.width && part.height)) return;
    const matrix = pen
      .getTransform()
      .translate(to.x, to.y + to.height)
      .scale(to.width, -to.height);
    const shown = {
      width: Math.hypot(matrix.a, matrix.b),
      height: Math.hypot(matrix.c, matrix.d),
    };
    const name = pictures.push(tools.embedPicture(picture, part, shown)) - 1;
    paint("#000000", "rg", `q ${matrixOf(matrix)} cm /P${name} Do Q`);
  };

  const [save, restore] = [pen.save.bind(pen), pen.restore.bind(pen)];
  const methods = {
    ...path.methods,
    save: () => {
      save();
      depth++;
      operators.push("q");
    },
    restore: () => {
      if (depth === 0) return;
      restore();
      depth--;
      operators.push("Q");
    },
    clip: (rule) => {
      operators.push(`${path.current() || "0 0 0 0 re "}W${starOf(rule)} n`);
    },
    fill: (rule) => fill(path.current(), starOf(rule)),
    stroke: (given?: Path2D) => (given ? refuse() : stroke(path.current())),
    fillRect: (...rect) => fill(path.ofRect(...rect)),
    strokeRect: (...rect) => stroke(path.ofRect(...rect)),
    fillText: (...call) =>
      paint(pen.fillStyle, "rg", tools.typeset(pen, tools.window, ...call)),
    drawImage,
    clearRect: () => void (opacities.size > 0 && refuse()),
    arcTo: refuse,
    roundRect: refuse,
    strokeText: refuse,
    putImageData: refuse,
  } satisfies Partial<Pen>;

  // A renderer would catch the refusal, and go on with a part missing.
  for (const [name, method] of Object.entries(methods)) {
    const guarded = (...call: never[]) => {
      try {
        if (isVector) (method as (...call: never[]) => void)(...call);
      } catch (error) {
        if (!(error instanceof NotVector)) throw error;
        isVector = false;
      }
    };
    Object.assign(pen, { [name]: guarded });
  }

  const finish = async () => {
    if (!isVector) return undefined;
    const images = await Promise.all(pictures);
    return {
      content: operators.join("\n") + "\nQ".repeat(depth),
      Resources: {
        XObject: Object.fromEntries(
          images.map(({ ref }, index) => [`P${index}`, ref]),
        ),
        ExtGState: Object.fromEntries(
          [...opacities].map((percent) => [
            `A${percent}`,
            { ca: percent / 100, CA: percent / 100 },
          ]),
        ),
      },
    };
  };

  return { canvas: pen.canvas, finish };
};
