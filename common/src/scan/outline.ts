import { highest, lastOf, lowest } from "../layout/lists";
import { centreOf, distance, enclose, turnBy } from "../page/geometry";
import type { Point, Quad } from "../page/words";
import { indexAt, type Pixels } from "./plane";
import { describeSurface, type Surface } from "./surface";

/** A place on the page's border, and how clear its edge is: 0 where the page runs out of the photo, and under 1. */
export type BorderPoint = { point: Point; clarity: number };

/** The top, right, bottom and left sides, each running clockwise from its corner. */
export type Outline = { sides: BorderPoint[][]; corners: Quad };

/** The longer side of the photo that the distances here are made for. */
export const SEARCH_SIDE = 480;

/** In pixels: how far to each side an edge's contrast is taken. */
const EDGE_REACH = 2;
/** The contrast at which an edge scores a half, of at most 1. */
const FAIR_CONTRAST = 0.12;
/** Paper is more often lighter than its ground than darker. */
const LIGHTER_GROUND_WEIGHT = 0.6;
/** An edge fainter than this scores less than the photo's own border. */
const FRAME_SCORE = 0.3;
const SEEN_CLARITY = 0.2;
const COST = {
  paperCutOff: 0.8,
  textCutOff: 10,
  edgeCrossed: 0.5,
  groundPixel: 0.02,
  mostGround: 0.3,
  sidestep: 0.2,
};
/** How far a side is followed past the ends found so far, in search of its corners. */
const OVERSHOOT = 12;

export const isSeen = ({ clarity }: BorderPoint) => clarity > SEEN_CLARITY;

/** The photo as seen from inside the page: `along` one side, and `depth` towards it. */
const viewTowards = (centre: Point, angle: number) => {
  const [turn, unturn] = [turnBy(angle), turnBy(-angle)];
  return {
    toPhoto: (along: number, depth: number): Point => {
      const [x, y] = turn([along, -depth]);
      return [centre[0] + x, centre[1] + y];
    },
    fromPhoto: ([x, y]: Point) => {
      const [along, up] = unturn([x - centre[0], y - centre[1]]);
      return { along, depth: -up };
    },
  };
};

type View = ReturnType<typeof viewTowards>;

/** For each depth of a ray of pixels, how much of an edge it is, and how well the page would end there. */
const scoreRay = (
  { colours, isPaper, isGround }: Surface,
  ray: Int32Array,
  textDepth: number,
) => {
  const lastPaper = ray.findLastIndex((at) => at >= 0 && isPaper[at]);
  const lastInPhoto = ray.findLastIndex((at) => at >= 0);
  const edges = new Float32Array(ray.length);
  const scores = new Float32Array(ray.length);
  let [crossed, ground] = [0, 0];
  for (let depth = EDGE_REACH; depth < ray.length; depth++) {
    const inner = ray[depth - EDGE_REACH];
    const outer =
      depth + EDGE_REACH > lastInPhoto ? -1 : ray[depth + EDGE_REACH - 1];
    const before = ray[Math.max(0, depth - 3 * EDGE_REACH)];
    let contrast = 0;
    if (inner >= 0 && outer >= 0)
      for (const { data } of colours) {
        const drop = data[inner] - data[outer];
        // A shadow's edge is soft: the light is changing before it, too.
        const lead = before < 0 ? 0 : Math.abs(data[before] - data[inner]);
        contrast = Math.max(
          contrast,
          drop - lead,
          -drop * LIGHTER_GROUND_WEIGHT - lead,
        );
      }
    edges[depth] = contrast / (contrast + FAIR_CONTRAST);
    const behind = depth - 2 * EDGE_REACH;
    if (behind > Math.max(lastPaper, textDepth, 0)) {
      crossed = Math.max(crossed, edges[behind]);
      if (inner >= 0) ground += isGround[inner] * COST.groundPixel;
    }
    scores[depth] =
      (depth > lastInPhoto ? FRAME_SCORE : edges[depth]) -
      (depth < lastPaper ? COST.paperCutOff : 0) -
      (depth < textDepth ? COST.textCutOff : 0) -
      crossed * COST.edgeCrossed -
      Math.min(ground, COST.mostGround);
  }
  return { edges, scores: scores.fill(-COST.textCutOff, 0, EDGE_REACH) };
};

/** The depth in each ray along the unbroken path of the highest score. */
const bestPath = (rays: Float32Array[]) => {
  const totals = rays.map((scores) => scores.slice());
  const stepBack = (before: Float32Array, depth: number) => {
    const side =
      depth > 0 && !(before[depth + 1] > before[depth - 1])
        ? depth - 1
        : depth + 1;
    return before[side] - COST.sidestep > before[depth] ? side : depth;
  };
  for (let along = 1; along < totals.length; along++) {
    const [before, total] = [totals[along - 1], totals[along]];
    for (let depth = 0; depth < total.length; depth++) {
      const from = stepBack(before, depth);
      total[depth] += before[from] - (from === depth ? 0 : COST.sidestep);
    }
  }
  const last = totals[totals.length - 1];
  const path = [last.indexOf(Math.max(...last))];
  for (let along = totals.length - 2; along >= 0; along--)
    path.push(stepBack(totals[along], path[path.length - 1]));
  return path.reverse();
};

/** Makes the function that follows one side of the page between two places along it. */
const createTracer = (surface: Surface, view: View, text: Point[]) => {
  const { width, height } = surface;
  const frame: Point[] = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  const reach = highest(frame, (corner) => view.fromPhoto(corner).depth);
  const textDepths = new Map<number, number>();
  for (const { along, depth } of text.map(view.fromPhoto)) {
    const at = Math.round(along);
    textDepths.set(at, Math.max(depth, textDepths.get(at) ?? 0));
  }
  const scored = new Map<number, ReturnType<typeof scoreRay>>();
  const rayAt = (along: number) => {
    const known = scored.get(along);
    if (known) return known;
    const pixels = new Int32Array(Math.max(0, reach) + 2 * EDGE_REACH).map(
      (_, depth) => indexAt(surface, view.toPhoto(along, depth + 0.5)),
    );
    const ray = scoreRay(surface, pixels, textDepths.get(along) ?? 0);
    scored.set(along, ray);
    return ray;
  };
  return (from: number, to: number): BorderPoint[] => {
    const first = Math.round(from);
    const rays = Array.from({ length: Math.max(2, to - first) }, (_, step) =>
      rayAt(first + step),
    );
    return bestPath(rays.map(({ scores }) => scores)).map((depth, step) => ({
      point: view.toPhoto(first + step, depth),
      clarity: rays[step].edges[depth],
    }));
  };
};

/** Where the end of one side comes nearest to the start of the next, as an index in each. */
const meeting = (ending: BorderPoint[], starting: BorderPoint[]) => {
  let nearest = { end: ending.length - 1, start: 0, gap: Infinity };
  for (let end = ending.length >> 1; end < ending.length; end++)
    for (let start = 0; start < starting.length >> 1; start++) {
      const gap = distance(ending[end].point, starting[start].point);
      if (gap < nearest.gap) nearest = { end, start, gap };
    }
  return nearest;
};

/**
 * The border of the page in a small photo, which may be curved. The page
 * holds all the `text`, whose lines run at `angle`. With no text, it is taken to
 * cover the middle.
 */
export const findOutline = (
  photo: Pixels,
  text: Quad[] = [],
  angle = 0,
): Outline => {
  const [x, y] = [photo.width / 10, photo.height / 10];
  const middle = [4, 5, 6].flatMap((across) =>
    [4, 5, 6].map((down): Point => [across * x, down * y]),
  );
  const held = text.length ? text : middle.map((p): Quad => [p, p, p, p]);
  const surface = describeSurface(photo, held.map(centreOf), text.length > 0);
  const core = enclose(held, angle);
  const views = [0, 1, 2, 3].map((side) =>
    viewTowards(centreOf(core), angle + (side * Math.PI) / 2),
  );
  const tracers = views.map((view) => createTracer(surface, view, held.flat()));

  // Each side is first followed beside the text, then as far as its neighbours lie.
  const traceBetween = (ends: (side: number) => Point[], overshoot: number) =>
    views.map(({ fromPhoto }, side) => {
      const alongOf = (point: Point) => fromPhoto(point).along;
      return tracers[side](
        lowest(ends(side), alongOf) - overshoot,
        highest(ends(side), alongOf) + overshoot,
      );
    });
  let sides = traceBetween(() => core, 0);
  for (let round = 0; round < 3; round++) {
    const found = sides;
    const traced = traceBetween(
      (side) => [
        lastOf(found[(side + 3) % 4]).point,
        found[(side + 1) % 4][0].point,
      ],
      OVERSHOOT,
    );
    const meetings = traced.map((side, at) =>
      meeting(traced[(at + 3) % 4], side),
    );
    sides = traced.map((side, at) =>
      side.slice(meetings[at].start, meetings[(at + 1) % 4].end + 1),
    );
  }
  return { sides, corners: sides.map(([{ point }]) => point) as Quad };
};
