// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every workspace that imports this file needs the types
/// <reference path="./libheif.d.ts" />
import libheif, { type Image } from "libheif-js/wasm-bundle.js";

import type { Size } from "../export/pdf/pageSpace";
import { profileOfCodePoints } from "./codePointProfile";

/** Room for libheif's error record, which each call writes before its result. */
const ERROR_BYTES = 16;
/** Where libheif's record of an `nclx` box holds its code points, in 32-bit words. */
const [PRIMARIES_AT, TRANSFER_AT] = [1, 2];

/** Calls one of libheif's C functions that fill a buffer. Gives nothing if it fails. */
const readOut = (
  fill: (error: number, image: number, out: number) => void,
  { handle }: Image,
  length: number,
) => {
  const error = libheif._malloc(ERROR_BYTES + length);
  const out = error + ERROR_BYTES;
  fill(error, handle.$$.ptr, out);
  const hasFailed = libheif.HEAPU32[error / 4] !== 0;
  const bytes = libheif.HEAPU8.slice(out, out + length);
  libheif._free(error);
  return hasFailed ? undefined : bytes;
};

/** An iPhone's photos are in Display P3, and look dull if read as sRGB. */
const profileOf = (image: Image) => {
  const length = libheif._heif_image_handle_get_raw_color_profile_size(
    image.handle.$$.ptr,
  );
  if (length > 0)
    return readOut(
      libheif._heif_image_handle_get_raw_color_profile,
      image,
      length,
    );
  const pointer = readOut(
    libheif._heif_image_handle_get_nclx_color_profile,
    image,
    4,
  );
  if (!pointer) return undefined;
  const [record] = new Uint32Array(pointer.buffer);
  const words = libheif.HEAPU32.subarray(record / 4);
  const profile = profileOfCodePoints(words[PRIMARIES_AT], words[TRANSFER_AT]);
  libheif._heif_nclx_color_profile_free(record);
  return profile;
};

/** The primary picture as RGBA, turned and cropped as the file asks, with its ICC profile unless it is sRGB. */
export const decodeHeic = async (
  bytes: Uint8Array,
  checkSize: (size: Size) => void,
) => {
  const reader = new libheif.HeifDecoder();
  const images = reader.decode(bytes);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image) throw new Error("The HEIC file has no primary picture");
    const size = { width: image.get_width(), height: image.get_height() };
    checkSize(size);
    const data = new Uint8ClampedArray(size.width * size.height * 4);
    const isDecoded = await new Promise((resolve) =>
      image.display({ data, ...size }, resolve),
    );
    if (!isDecoded) throw new Error("The HEIC picture cannot be decoded");
    return { data, ...size, profile: profileOf(image) };
  } finally {
    for (const image of images) image.free();
    reader.decoder.delete();
  }
};
