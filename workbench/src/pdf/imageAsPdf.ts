import { PDFDocument } from "@cantoo/pdf-lib";
import {
  addPicturePage,
  type Picture,
} from "@right-click/common/export/pdf/picturePage";
import { imageMeta } from "image-meta";

import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { redraw } from "../image/canvas";
import { decodePages } from "../image/decodeImage";
import { opaquePng } from "../image/encode/opaquePng";
import { encodeImage, formatLike } from "../image/encodeImage";
import type { Size } from "../image/geometry";
import { withoutMetadata } from "../image/metadata/withoutMetadata";
import { sniffFormat } from "../image/sniffFormat";

type Page = { picture: Picture; size: Size };

const [PNG_COLOUR_TYPE_AT, HAS_ALPHA] = [25, 4];

/** A JPEG or PNG goes in as it is, less where and when it was taken. */
const asStored = (file: Bytes): Page | undefined => {
  const format = sniffFormat(file);
  if (format !== "jpeg" && format !== "png") return undefined;
  // pdf-lib would take seconds to part a large PNG from its alpha channel.
  if (format === "png" && file[PNG_COLOUR_TYPE_AT] & HAS_ALPHA)
    return undefined;
  const bare = withoutMetadata(file);
  if (bare?.orientation !== 1) return undefined;
  const { width, height, orientation = 1 } = imageMeta(bare.bytes);
  const isOnItsSide = orientation >= 5;
  return {
    picture: { format, bytes: bare.bytes },
    size: isOnItsSide ? { width: height, height: width } : { width, height },
  };
};

/** Each page of an image, in a form that a PDF can hold. */
export const picturesOf = async function* (
  name: string,
  file: Bytes,
): AsyncGenerator<Page, void, void> {
  const stored = asStored(file);
  if (stored) return yield stored;
  for await (const page of decodePages(name, file)) {
    const canvas = redraw(page);
    const picture: Picture =
      formatLike(file, canvas) === "jpeg"
        ? { format: "jpeg", bytes: await encodeImage(canvas, "jpeg") }
        : { format: "png", bytes: await opaquePng(canvas, true) };
    yield { picture, size: canvas };
  }
};

/** A PDF with a page for each of the image's. */
export const imageAsPdf = async (name: string, file: Bytes) => {
  const document = await PDFDocument.create({ updateMetadata: false });
  try {
    for await (const { picture, size } of picturesOf(name, file)) {
      await addPicturePage(document, picture, size);
    }
  } catch (error) {
    if (error instanceof WorkbenchError) throw error;
    throw new WorkbenchError("unreadableImage", { name });
  }
  return (await document.save()) as Bytes;
};
