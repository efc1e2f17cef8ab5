import { all } from "heic-decode";

import { tagAt, viewOf } from "@right-click/common/pictures/binary";
import type { Bytes } from "../../bytes";
import { checkSize } from "./checkSize";
import { fromPixels } from "./fromPixels";

/** The boxes that describe the picture come before its data. */
const DESCRIPTION_LENGTH = 32_768;

/** An iPhone's photos are in Display P3, and look dull if read as sRGB. */
const findProfile = (bytes: Bytes) => {
  const at = tagAt(bytes, 0, DESCRIPTION_LENGTH).indexOf("colrprof");
  if (at < 0) return undefined;
  return bytes.subarray(at + 8, at - 4 + viewOf(bytes).getUint32(at - 4));
};

/** libheif applies the file's turns and crop itself. */
export const decodeHeic = async (bytes: Bytes) => {
  const frames = await all({ buffer: bytes });
  try {
    checkSize(frames[0]);
    const { data, width, height } = await frames[0].decode();
    return await fromPixels(
      new ImageData(data, width, height),
      findProfile(bytes),
    );
  } finally {
    frames.dispose();
  }
};
