import type { ByteSource } from "../bytes";
import { redraw } from "../image/canvas";
import { decodeImage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";
import { PREVIEW_SIDE, toPreviewUri } from "../image/toPreviewUri";

type Input = { source: ByteSource };

/** A picture that any platform can show, with the image's true size. */
export const previewImage = async ({ source }: Input) => {
  const picture = await decodeImage(source);
  const { width, height } = picture;
  const uri = await toPreviewUri(
    redraw(picture, fitWithin(picture, PREVIEW_SIDE)),
  );
  return { uri, width, height };
};
