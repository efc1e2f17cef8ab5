import { quantile } from "@right-click/common/layout/lists";

/** A small copy of a photo, with four bytes a pixel. */
export type Photo = Pick<ImageData, "data" | "width" | "height">;

export type Surface = ReturnType<typeof describeSurface>;

/** Marks up to twice this many pixels across are print. */
const PRINT_REACH = 3;
/** How much darker than its paper print is, once it has blurred into it. */
const PRINT_DEPTH = 0.12;
/** Paper in shadow keeps this much of its light, and its tint within this much. */
const DEEPEST_SHADE = 0.45;
const TINT_LEEWAY = 0.07;
const FULL_LIGHT = 0.93;

/** Gives each pixel the lightest value around it. */
const lighten = (plane: Uint8Array, width: number) => {
  const [level, square] = [plane.slice(), plane.slice()];
  for (let by = -PRINT_REACH; by <= PRINT_REACH; by++) {
    const [first, end] = [Math.max(0, -by), Math.min(width, width - by)];
    for (let row = 0; row < plane.length; row += width)
      for (let at = row + first; at < row + end; at++)
        level[at] = Math.max(level[at], plane[at + by]);
  }
  for (let by = -PRINT_REACH; by <= PRINT_REACH; by++) {
    const shift = by * width;
    const end = Math.min(plane.length, plane.length - shift);
    for (let at = Math.max(0, -shift); at < end; at++)
      square[at] = Math.max(square[at], level[at + shift]);
  }
  return square;
};

const invert = (plane: Uint8Array) => plane.map((value) => 255 - value);

const darken = (plane: Uint8Array, width: number) =>
  invert(lighten(invert(plane), width));

/** A page that is being scanned lies in the middle, and its paper is the lighter part. */
const paperLevel = (plane: Uint8Array, { width, height }: Photo) =>
  quantile(
    plane.filter(
      (_value, at) =>
        Math.abs((at % width) / width - 0.5) < 0.25 &&
        Math.abs(at / width / height - 0.5) < 0.25,
    ),
    0.85,
  );

/** The photo's colours with the print wiped off, and which pixels are blank paper or print. */
export const describeSurface = (photo: Photo) => {
  const { data, width, height } = photo;
  const planes = [0, 1, 2].map((channel) =>
    new Uint8Array(width * height).map((_, at) => data[at * 4 + channel]),
  );
  const colours = planes.map((plane) => darken(lighten(plane, width), width));
  const [red, green, blue] = colours;
  const paper = planes.map((plane) => paperLevel(plane, photo) + 1);
  const paperLight = paper[0] + paper[1] + paper[2];

  const isPaper = green.map((_, at) => {
    const light = red[at] + green[at] + blue[at];
    const tint = Math.max(
      Math.abs(red[at] / light - paper[0] / paperLight),
      Math.abs(blue[at] / light - paper[2] / paperLight),
    );
    const shade = Math.min(light / paperLight, paperLight / light);
    const isBlank = planes[1][at] > (1 - PRINT_DEPTH) * green[at];
    return Number(isBlank && shade > DEEPEST_SHADE && tint < TINT_LEEWAY);
  });

  // Unlike the grain of a desk or the clutter on it, print stands on an even light.
  const [most, least] = [lighten(green, width), darken(green, width)];
  const isPrint = green.map((light, at) =>
    Number(
      light > DEEPEST_SHADE * paper[1] &&
        light - planes[1][at] >
          Math.max(PRINT_DEPTH * light, 2 * (most[at] - least[at])),
    ),
  );
  const isLitPaper = isPaper.map((onPaper, at) =>
    Number(onPaper && green[at] > FULL_LIGHT * paper[1]),
  );
  return { width, height, colours, isPaper, isLitPaper, isPrint };
};
