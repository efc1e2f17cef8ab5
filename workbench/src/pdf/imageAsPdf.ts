import { PDFDocument } from "@cantoo/pdf-lib";
import {
  addPicturePage,
  type Picture,
} from "@right-click/common/export/pdf/picturePage";
import {
  type SizedPicture,
  storedPictures,
} from "@right-click/common/pictures/stored";

import type { Bytes } from "../bytes";
import { WorkbenchError } from "../errors";
import { redraw } from "../image/canvas";
import { decodePages } from "../image/decodeImage";
import { opaquePng } from "../image/encode/opaquePng";
import { encodeImage, formatLike } from "../image/encodeImage";

/** Each page of an image, in a form that a PDF can hold. */
export const picturesOf = async function* (
  name: string,
  file: Bytes,
): AsyncGenerator<SizedPicture, void, void> {
  const stored = storedPictures(file);
  if (stored.length > 0) return yield* stored;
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
