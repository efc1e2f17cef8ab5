import { quantile } from "@right-click/common/layout/lists";

/** The levels of a line's paper and ink. Either may be the darker. */
export const tonesOf = (levels: Uint8Array) => {
  const [dark, paper, light] = [0.02, 0.5, 0.98].map((share) =>
    quantile(levels, share),
  );
  const isDarkInk = paper - dark > light - paper;
  return { paper, ink: isDarkInk ? dark : light, isDarkInk };
};
