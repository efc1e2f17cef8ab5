import type { Pen } from "../../image/canvas";
import { apply, numbers } from "./operators";

const TURN = 2 * Math.PI;

/** How far an arc goes round, by the canvas's rules. */
const sweepOf = (from: number, to: number, isBackwards = false) => {
  const sign = isBackwards ? -1 : 1;
  const ahead = sign * (to - from);
  return sign * (ahead >= TURN ? TURN : ((ahead % TURN) + TURN) % TURN);
};

/** A pen's methods for paths, which write them as PDF operators in pixels. */
export const recordPath = (pen: Pen) => {
  let path = "";
  let last = [0, 0];

  const add = (operator: string, ...points: number[][]) => {
    const matrix = pen.getTransform();
    const placed = points.flatMap(([x, y]) => apply(matrix, x, y));
    // A canvas passes over a point that is not a number.
    if (!placed.every(Number.isFinite)) return;
    path += `${numbers(...placed)} ${operator} `;
    last = points[points.length - 1];
  };

  const methods = {
    beginPath: () => void (path = ""),
    closePath: () => void (path &&= `${path}h `),
    moveTo: (x, y) => add("m", [x, y]),
    lineTo: (x, y) => add(path ? "l" : "m", [x, y]),
    bezierCurveTo: (x1, y1, x2, y2, x, y) =>
      add("c", [x1, y1], [x2, y2], [x, y]),
    quadraticCurveTo: (x1, y1, x, y) => {
      const pull = ([u, v]: number[]) => [(u + 2 * x1) / 3, (v + 2 * y1) / 3];
      add("c", pull(last), pull([x, y]), [x, y]);
    },
    rect: (x, y, width, height) => {
      pen.moveTo(x, y);
      pen.lineTo(x + width, y);
      pen.lineTo(x + width, y + height);
      pen.lineTo(x, y + height);
      pen.closePath();
    },
    arc: (x, y, radius, ...angles) =>
      pen.ellipse(x, y, radius, radius, 0, ...angles),
    ellipse: (x, y, across, down, tilt, from, to, isBackwards) => {
      const frame = new DOMMatrix()
        .translate(x, y)
        .rotate((tilt * 360) / TURN)
        .scale(across, down);
      // A point of the ellipse, or one that lies `reach` along its tangent.
      const at = (angle: number, reach = 0) => {
        const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
        return apply(frame, cos - reach * sin, sin + reach * cos);
      };
      const step = sweepOf(from, to, isBackwards) / 4;
      const reach = (4 / 3) * Math.tan(step / 4);
      add(path ? "l" : "m", at(from));
      for (const start of [0, 1, 2, 3].map((part) => from + part * step)) {
        add("c", at(start, reach), at(start + step, -reach), at(start + step));
      }
    },
  } satisfies Partial<Pen>;

  /** `fillRect` and `strokeRect` leave the current path as it is. */
  const ofRect: (...rect: Parameters<Pen["rect"]>) => string = (...rect) => {
    const kept = path;
    path = "";
    pen.rect(...rect);
    const outline = path;
    path = kept;
    return outline;
  };

  return { methods, current: () => path, ofRect };
};
