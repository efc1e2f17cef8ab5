import { boxAround, transpose } from "../level/levelInk";
import { countBelow } from "../lists";
import { byLeft, lengthOf, overlapOf, type Extent } from "../piece";
import { toBands, type Unit } from "./units";

/** Units of one band that no white parts from top to bottom. */
export type Cluster = Extent & { units: Unit[] };

/** A strip of white down through the bands from `first` to `last`. */
export type Channel = Extent & { first: number; last: number };

export const toClusters = (band: Unit[]): Cluster[] =>
  toBands(
    [...band].sort(byLeft).map((unit) => ({ ...transpose(unit), unit })),
  ).map((group) => {
    const units = group.map(({ unit }) => unit);
    return { ...boxAround(units), units };
  });

/** The clusters of a band next to a strip that runs through it: left, then right. */
export const clustersBeside = (band: Cluster[], strip: Extent): Cluster[] => {
  const next = countBelow(band, strip.right, ({ left }) => left);
  return band.slice(Math.max(0, next - 1), next + 1);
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
