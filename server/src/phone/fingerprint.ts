import type { X509Certificate } from "node:crypto";
import chunk from "lodash/chunk.js";

/** Laid out alike in the terminal and on the phone, to be compared by eye. */
export const fingerprintOf = ({ fingerprint256 }: X509Certificate) =>
  chunk(fingerprint256.split(":"), 8)
    .map((row) => row.join(" "))
    .join("\n");
