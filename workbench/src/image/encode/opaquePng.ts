import {
  ColorType,
  Compression,
  encode,
  FilterType,
  initPng,
} from "@cf-wasm/png/others";
import wasm from "@cf-wasm/png/png.wasm";

import type { Bytes } from "../../bytes";
import { fillBehind, pixelsOf } from "../canvas";
import { firstChannels, isGrey } from "./channels";

const loaded = initPng(wasm);

/** A PNG on white with no alpha channel, which a canvas always writes. */
export const opaquePng = async (canvas: OffscreenCanvas, mayBeGrey = false) => {
  await loaded;
  const pixels = pixelsOf(fillBehind(canvas));
  const count = mayBeGrey && isGrey(pixels) ? 1 : 3;
  return encode(firstChannels(pixels, count), pixels.width, pixels.height, {
    color: count === 1 ? ColorType.Grayscale : ColorType.RGB,
    compression: Compression.Fast,
    filter: FilterType.Up,
  }) as Bytes;
};
