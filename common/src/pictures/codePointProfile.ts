import { bigEndian, concatBytes, tagBytes } from "./binary";

/** Red, green and blue in XYZ under D50, by the code points of ITU-T H.273. */
const PRIMARIES: Partial<Record<number, number[][]>> = {
  // BT.2020
  9: [
    [0.6735, 0.279, -0.0019],
    [0.1657, 0.6753, 0.03],
    [0.125, 0.0456, 0.7968],
  ],
  // Display P3
  12: [
    [0.5151, 0.2412, -0.001],
    [0.292, 0.6922, 0.0419],
    [0.1571, 0.0666, 0.7841],
  ],
};
const D50 = [0.9642, 1, 0.8249];

const fromSrgb = (signal: number) =>
  signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;

/** The curves of BT.2100, scaled so that its reference white is 1. Brighter highlights are clipped. */
const HDR_CURVES: Partial<Record<number, (signal: number) => number>> = {
  // PQ
  16: (signal) => {
    const root = signal ** (1 / 78.84375);
    const share = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
    return (share ** (1 / 0.1593017578125) * 10_000) / 203;
  },
  // HLG
  18: (signal) => {
    const light =
      signal <= 0.5
        ? signal ** 2 / 3
        : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
    return (light ** 1.2 * 1000) / 203;
  },
};

const [HEADER_BYTES, ENTRY_BYTES, CURVE_STEPS] = [128, 12, 256];
const [VERSION_2, TYPE_AT, SIGNATURE_AT, WHITE_AT] = [0x02100000, 12, 36, 68];

const fixed = (values: number[]) =>
  bigEndian(4, ...values.map((value) => Math.round(value * 0x10000)));

const xyzTag = (xyz: number[]) => [...tagBytes("XYZ \0\0\0\0"), ...fixed(xyz)];

const curveTag = (toLight: (signal: number) => number) => [
  ...tagBytes("curv"),
  ...bigEndian(4, 0, CURVE_STEPS),
  ...Array.from({ length: CURVE_STEPS }, (_, step) =>
    bigEndian(
      2,
      Math.round(0xffff * Math.min(1, toLight(step / (CURVE_STEPS - 1)))),
    ),
  ).flat(),
];

/** The ICC profile that a picture's `nclx` code points stand for, if they name a wide gamut. */
export const profileOfCodePoints = (primaries: number, transfer: number) => {
  const [rXYZ, gXYZ, bXYZ] = PRIMARIES[primaries]?.map(xyzTag) ?? [];
  if (!rXYZ) return undefined;
  const curve = curveTag(HDR_CURVES[transfer] ?? fromSrgb);
  const tags = Object.entries({
    wtpt: xyzTag(D50),
    rXYZ,
    gXYZ,
    bXYZ,
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  let end = HEADER_BYTES + 4 + tags.length * ENTRY_BYTES;
  const table = tags.map(([name, { length }]) => [
    ...tagBytes(name),
    ...bigEndian(4, (end += length) - length, length),
  ]);
  const header = new Uint8Array(HEADER_BYTES);
  header.set(bigEndian(4, end, 0, VERSION_2));
  header.set(tagBytes("mntrRGB XYZ "), TYPE_AT);
  header.set(tagBytes("acsp"), SIGNATURE_AT);
  header.set(fixed(D50), WHITE_AT);
  return concatBytes([
    header,
    bigEndian(4, tags.length),
    ...table,
    ...tags.map(([, bytes]) => bytes),
  ]);
};
