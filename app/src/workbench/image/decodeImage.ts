import { imageMeta } from "image-meta";

import { type Bytes, type ByteSource, readAll } from "../bytes";
import { WorkbenchError } from "../errors";
import type { Picture } from "./canvas";
import { checkSize } from "./decode/checkSize";
import { withoutMetadata } from "./metadata/withoutMetadata";
import { orient } from "./orient";
import { sniffFormat } from "./sniffFormat";

/** Browsers disagree on the orientation of a PNG or WebP, so it is done here. */
const decodeWithBrowser = async (file: Bytes) => {
  const { bytes, orientation } = withoutMetadata(file) ?? {
    bytes: file,
    orientation: 1,
  };
  checkSize(imageMeta(bytes));
  const picture = await createImageBitmap(new Blob([bytes]));
  return orientation === 1 ? picture : orient(picture, orientation);
};

const decodeByFormat = async function* (bytes: Bytes) {
  const format = sniffFormat(bytes);
  if (format === "tiff") {
    yield* (await import("./decode/decodeTiff")).decodeTiffPages(bytes);
  } else if (format === "heic") {
    // WebKit reads HEIC itself, and far faster.
    yield decodeWithBrowser(bytes).catch(async () =>
      (await import("./decode/decodeHeic")).decodeHeic(bytes),
    );
  } else {
    yield decodeWithBrowser(bytes);
  }
};

/** Every page of an image, upright and in sRGB. Only a TIFF has several. */
export const decodePages = async function* (
  name: string,
  bytes: Bytes,
): AsyncGenerator<Picture, void> {
  let isEmpty = true;
  try {
    for await (const page of decodeByFormat(bytes)) {
      isEmpty = false;
      yield page;
    }
  } catch (error) {
    if (error instanceof WorkbenchError) throw error;
    throw new WorkbenchError("unreadableImage", { name });
  }
  if (isEmpty) throw new WorkbenchError("unreadableImage", { name });
};

export const decodeFirstPage = async (name: string, bytes: Bytes) =>
  (await decodePages(name, bytes).next()).value as Picture;

/** The image as a viewer shows it: upright, in sRGB, and its first page. */
export const decodeImage = async (source: ByteSource) =>
  decodeFirstPage(source.name, await readAll(source));
