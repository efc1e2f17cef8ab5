import { imageMeta } from "image-meta";

import { areEqual } from "@right-click/common/pictures/binary";
import { type Bytes, type ByteSource, readAll } from "../bytes";
import { WorkbenchError } from "../errors";
import { checkSize } from "./decode/checkSize";
import { fromPixels } from "./decode/fromPixels";
import { withoutMetadata } from "./metadata/withoutMetadata";
import { orient } from "./orient";
import { sniffFormat } from "./sniffFormat";

type DecodePage = () => Promise<ImageBitmap>;

/** Browsers disagree on the orientation of a PNG or WebP, so it is done here. */
const decodeWithBrowser = async (file: Bytes) => {
  const { bytes, orientation } = withoutMetadata(file) ?? {
    bytes: file,
    orientation: 1,
  };
  checkSize(imageMeta(bytes));
  const picture = await createImageBitmap(new Blob([bytes]));
  if (orientation === 1) return picture;
  return orient(picture, orientation).transferToImageBitmap();
};

/** WebKit reads HEIC itself, and far faster than the library. */
const decodeHeic = (bytes: Bytes) =>
  decodeWithBrowser(bytes).catch(async () => {
    const { decodeHeic } = await import("@right-click/common/pictures/heic");
    const { data, width, height, profile } = await decodeHeic(bytes, checkSize);
    return fromPixels(new ImageData(data, width, height), profile);
  });

const listByFormat = async (bytes: Bytes): Promise<DecodePage[]> => {
  const format = sniffFormat(bytes);
  if (format === "tiff") {
    return (await import("./decode/decodeTiff")).listTiffPages(bytes);
  }
  return [() => (format === "heic" ? decodeHeic : decodeWithBrowser)(bytes)];
};

let last: { bytes: Bytes; picture: Promise<ImageBitmap> } | undefined;

/** A tool usually runs on the image that its screen has just shown. */
const decodeOnce = (bytes: Bytes, decode: DecodePage) => {
  if (!last || !areEqual(last.bytes, bytes)) {
    last = { bytes, picture: decode() };
  }
  return last.picture;
};

/** A decoder for each page, upright and in sRGB. Only a TIFF has several. */
export const listPages = async (name: string, bytes: Bytes) => {
  const refuse = (error?: unknown): never => {
    if (error instanceof WorkbenchError) throw error;
    throw new WorkbenchError("unreadableImage", { name });
  };
  const pages = await listByFormat(bytes).catch(refuse);
  if (pages.length === 0) refuse();
  return pages.map(
    (decode, index) => () =>
      (index === 0 ? decodeOnce(bytes, decode) : decode()).catch(refuse),
  );
};

export const decodePages = async function* (name: string, bytes: Bytes) {
  for (const decode of await listPages(name, bytes)) yield decode();
};

export const decodeFirstPage = async (name: string, bytes: Bytes) =>
  (await listPages(name, bytes))[0]();

/** The image as a viewer shows it: upright, in sRGB, and its first page. */
export const decodeImage = async (source: ByteSource) =>
  decodeFirstPage(source.name, await readAll(source));
