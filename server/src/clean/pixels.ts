import type { Plane } from "@right-click/common/scan/plane";
import sharp from "sharp";
import type { Raster } from "@/pixels/raster";

export const toImage = ({ data, width, height, channels }: Raster) =>
  sharp(data, {
    raw: { width, height, channels },
    limitInputPixels: false,
  }).toColourspace(channels === 1 ? "b-w" : "srgb");

export const greyOf = (red: number, green: number, blue: number) =>
  (77 * red + 141 * green + 38 * blue) >> 8;

export const toGrey = (raster: Raster): Raster => {
  if (raster.channels === 1) return raster;
  const [colour, data] = [raster.data, new Uint8Array(raster.data.length / 3)];
  for (let at = 0; at < data.length; at++)
    data[at] = greyOf(colour[3 * at], colour[3 * at + 1], colour[3 * at + 2]);
  return { ...raster, channels: 1, data };
};

/** A copy whose sides are `scale` times as long. */
export const rescale = async (
  raster: Raster,
  scale: number,
): Promise<Raster> => {
  const [width, height] = [raster.width, raster.height].map((side) =>
    Math.max(2, Math.round(side * scale)),
  );
  const data = await toImage(raster)
    .resize(width, height, {
      fit: "fill",
      kernel: scale > 1 ? "lanczos3" : "linear",
    })
    .raw()
    .toBuffer();
  return { width, height, channels: raster.channels, data };
};

const stretch = (
  short: Float32Array,
  lefts: Int32Array,
  shares: Float32Array,
  row: Float32Array,
) => {
  for (let x = 0; x < row.length; x++) {
    const left = short[lefts[x]];
    row[x] = left + (short[lefts[x] + 1] - left) * shares[x];
  }
};

/** Makes the function that gives a row of the plane as if it had the raster's size. It reuses one array. */
export const stretchedRows = (
  { width, height, data }: Plane,
  to: Omit<Raster, "data" | "channels">,
) => {
  const placeOf = (at: number, count: number, stretched: number) =>
    Math.min(
      Math.max(((at + 0.5) * count) / stretched - 0.5, 0),
      count - 1.001,
    );
  const places = new Float32Array(to.width).map((_, x) =>
    placeOf(x, width, to.width),
  );
  const [lefts, shares] = [
    Int32Array.from(places),
    places.map((place) => place % 1),
  ];
  const [short, row] = [new Float32Array(width), new Float32Array(to.width)];
  return (y: number) => {
    const place = placeOf(y, height, to.height);
    const [first, share] = [Math.floor(place) * width, place % 1];
    let isSame = true;
    for (let x = 0; x < width; x++) {
      const value = Math.fround(
        data[first + x] + (data[first + width + x] - data[first + x]) * share,
      );
      isSame &&= value === short[x];
      short[x] = value;
    }
    if (!isSame) stretch(short, lefts, shares, row);
    return row;
  };
};

export const stretchPlane = (
  plane: Plane,
  { width, height }: Omit<Plane, "data">,
): Plane => {
  const rowAt = stretchedRows(plane, { width, height });
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) data.set(rowAt(y), y * width);
  return { width, height, data };
};
