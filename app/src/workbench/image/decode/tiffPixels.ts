import UTIF, { type IFD } from "utif2";

export const TAGS = {
  subfileType: "t254",
  width: "t256",
  height: "t257",
  bitsPerSample: "t258",
  compression: "t259",
  photometric: "t262",
  stripOffsets: "t273",
  orientation: "t274",
  samplesPerPixel: "t277",
  rowsPerStrip: "t278",
  stripByteCounts: "t279",
  planarConfiguration: "t284",
  tileOffsets: "t324",
  tileByteCounts: "t325",
  extraSamples: "t338",
  iccProfile: "t34675",
};

type Tag = keyof typeof TAGS;

/** One channel's 8-bit values: pixel `i` is at `start + i * step`. */
type Channel = { data: Uint8Array; start: number; step: number };

const [WHITE_IS_ZERO, BLACK_IS_ZERO, RGB, PALETTE, CMYK, YCBCR] = [
  0, 1, 2, 3, 5, 6,
];
const [ASSOCIATED_ALPHA, UNASSOCIATED_ALPHA] = [1, 2];
const SEPARATE_PLANES = 2;
const JPEG_COMPRESSIONS = [6, 7];

/** Raw, fax, LZW, JPEG, deflate and PackBits. UTIF reads others as black. */
const COMPRESSIONS = [1, 2, 3, 4, 5, ...JPEG_COMPRESSIONS, 8, 32946, 32773];

const COLOUR_COUNTS: Partial<Record<number, number>> = {
  [WHITE_IS_ZERO]: 1,
  [BLACK_IS_ZERO]: 1,
  [RGB]: 3,
  [CMYK]: 4,
};

export const valuesOf = (page: IFD, tag: Tag) =>
  page[TAGS[tag]] as number[] | undefined;

export const valueOf = (page: IFD, tag: Tag, fallback = 1) =>
  valuesOf(page, tag)?.[0] ?? fallback;

/** UTIF knows no planes, so each is given to it as a grey page of its own. */
const planeAsPage = (page: IFD, index: number, count: number): IFD => {
  const plane = { ...page, [TAGS.samplesPerPixel]: [1] };
  plane[TAGS.planarConfiguration] = [1];
  for (const tag of [
    "stripOffsets",
    "stripByteCounts",
    "tileOffsets",
    "tileByteCounts",
  ] as const) {
    const values = valuesOf(page, tag);
    if (!values) continue;
    const share = values.length / count;
    plane[TAGS[tag]] = values.slice(index * share, (index + 1) * share);
  }
  return plane;
};

const readChannels = (file: ArrayBuffer, page: IFD): Channel[] => {
  const count = valueOf(page, "samplesPerPixel");
  const size = valueOf(page, "bitsPerSample") / 8;
  const isPlanar = valueOf(page, "planarConfiguration") === SEPARATE_PLANES;
  return Array.from({ length: count }, (_, index) => {
    const holder = isPlanar ? planeAsPage(page, index, count) : page;
    UTIF.decodeImage(file, holder);
    // UTIF leaves 16-bit samples with their high byte last.
    const start = (isPlanar ? 0 : index * size) + size - 1;
    return { data: holder.data, start, step: isPlanar ? size : count * size };
  });
};

const mixChannels = (page: IFD, channels: Channel[], pixels: ImageData) => {
  const photometric = valueOf(page, "photometric");
  const colours = COLOUR_COUNTS[photometric] ?? 3;
  const alphaKind = valueOf(page, "extraSamples", 0);
  const hasAlpha = [ASSOCIATED_ALPHA, UNASSOCIATED_ALPHA].includes(alphaKind);
  const invert = [WHITE_IS_ZERO, CMYK].includes(photometric) ? 255 : 0;
  const rgba = pixels.data;

  const copy = ({ data, start, step }: Channel, offset: number, mask = 0) => {
    for (let from = start, to = offset; to < rgba.length; to += 4) {
      rgba[to] = data[from] ^ mask;
      from += step;
    }
  };
  const scaleColours = (
    { data, start, step }: Channel,
    factor: (value: number) => number,
  ) => {
    for (let from = start, to = 0; to < rgba.length; to += 4, from += step) {
      const scale = factor(data[from]);
      for (let at = to; at < to + 3; at++) rgba[at] *= scale;
    }
  };

  rgba.fill(255);
  for (const offset of [0, 1, 2]) {
    copy(channels[colours === 1 ? 0 : offset], offset, invert);
  }
  if (photometric === CMYK) scaleColours(channels[3], (ink) => 1 - ink / 255);
  if (hasAlpha) copy(channels[colours], 3);
  if (alphaKind === ASSOCIATED_ALPHA) {
    scaleColours(channels[colours], (alpha) => 255 / alpha);
  }
  return pixels;
};

/** A page's pixels as stored. What UTIF would misread is refused. */
export const readTiffPixels = (file: ArrayBuffer, page: IFD) => {
  const [width, height] = [valueOf(page, "width"), valueOf(page, "height")];
  const bits = valueOf(page, "bitsPerSample");
  const photometric = valueOf(page, "photometric", WHITE_IS_ZERO);
  const compression = valueOf(page, "compression");
  const isJpeg = JPEG_COMPRESSIONS.includes(compression);
  const kinds = isJpeg ? [RGB, YCBCR] : [RGB, PALETTE, CMYK];
  const isKnown = [WHITE_IS_ZERO, BLACK_IS_ZERO, ...kinds].includes(
    photometric,
  );
  if (!isKnown || !COMPRESSIONS.includes(compression) || bits > 16) {
    throw new Error("This kind of TIFF is not supported");
  }

  if (photometric !== PALETTE && bits % 8 === 0) {
    const channels = readChannels(file, page);
    return mixChannels(page, channels, new ImageData(width, height));
  }
  UTIF.decodeImage(file, page);
  const { buffer } = UTIF.toRGBA8(page) as Uint8Array<ArrayBuffer>;
  return new ImageData(new Uint8ClampedArray(buffer), width, height);
};
