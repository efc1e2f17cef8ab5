import { boxAround, transpose } from "../level/levelInk";
import { countBelow } from "../lists";
import { byLeft, lengthOf, overlapOf, type Extent } from "../piece";
import { piecesOf, toBands, type Unit } from "./units";

/** Units of one band that no white parts from top to bottom. */
export type Cluster = Extent & { units: Unit[]; lineCount: number };

/** A cluster with this share of its neighbour's lines is a speck or a note in the gutter. */
const STRAY = 0.25;

/** A strip of white down through the bands from `first` to `last`. */
export type Channel = Extent & { first: number; last: number };

export const toClusters = (band: Unit[]): Cluster[] =>
  toBands(
    [...band].sort(byLeft).map((unit) => ({ ...transpose(unit), unit })),
  ).map((group) => {
    const units = group.map(({ unit }) => unit);
    return { ...boxAround(units), units, lineCount: piecesOf(units).length };
  });

/** The clusters of a band next to a strip that runs through it, and those that strays hide. */
export const clustersBeside = (band: Cluster[], strip: Extent): Cluster[] => {
  const next = countBelow(band, strip.right, ({ left }) => left);
  const reach = (at: number, step: number): number =>
    band[at] &&
    band[at + step] &&
    band[at].lineCount <= STRAY * band[at + step].lineCount
      ? at + step
      : at;
  return band.slice(Math.max(0, reach(next - 1, -1)), reach(next, 1) + 1);
};

/** What a band leaves of a strip: by choice, the part at the margin on its right. */
const narrow = (strip: Extent, band: Cluster[], narrowest: number) => {
  let { right } = strip;
  let at = countBelow(band, right, ({ left }) => left) - 1;
  for (; right - strip.left > narrowest; right = band[at--].left) {
    const left = Math.max(strip.left, band[at]?.right ?? -Infinity);
    if (right - left > narrowest) return { left, right };
  }
  return undefined;
};

/** Follows each gap between two clusters up and down, until a band closes it. */
export const findChannels = (bands: Cluster[][], size: number): Channel[] => {
  const channels: Channel[] = [];
  let open: Channel[] = [];
  bands.forEach((band, start) => {
    open = open.filter(({ last }) => last >= start);
    band.slice(1).forEach(({ left: margin }, index) => {
      let strip = { left: band[index].right, right: margin };
      const isKnown = (channel: Channel) =>
        overlapOf(channel, strip) > 0 && channel.right > margin - 3 * size;
      if (lengthOf(strip) <= 0 || open.some(isKnown)) return;
      const reach = (step: number) => {
        for (let at = start + step; ; at += step) {
          const rest = bands[at] && narrow(strip, bands[at], size / 8);
          if (!rest) return at - step;
          strip = rest;
        }
      };
      const [last, first] = [reach(1), reach(-1)];
      const channel = { ...strip, first, last };
      channels.push(channel);
      open.push(channel);
    });
  });
  return channels;
};
