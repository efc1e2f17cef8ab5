import { littleEndian, tagBytes } from "@right-click/common/pictures/binary";

const [FILE_HEADER, INFO_HEADER] = [14, 40];
/** 96 dots an inch. */
const PIXELS_PER_METRE = 3780;

/** 24 bits a pixel, which every reader knows. Rows run upwards, blue first. */
export const encodeBmp = ({ data, width, height }: ImageData) => {
  const start = FILE_HEADER + INFO_HEADER;
  const stride = Math.ceil((width * 3) / 4) * 4;
  const bytes = new Uint8Array(start + stride * height);
  bytes.set([
    ...tagBytes("BM"),
    ...littleEndian(4, bytes.length, 0, start, INFO_HEADER, width, height),
    ...littleEndian(2, 1, 24),
    ...littleEndian(4, 0, stride * height, PIXELS_PER_METRE, PIXELS_PER_METRE),
  ]);
  for (let y = 0, from = 0; y < height; y++) {
    let to = start + (height - 1 - y) * stride;
    for (let x = 0; x < width; x++, from += 4) {
      bytes[to++] = data[from + 2];
      bytes[to++] = data[from + 1];
      bytes[to++] = data[from];
    }
  }
  return bytes;
};
