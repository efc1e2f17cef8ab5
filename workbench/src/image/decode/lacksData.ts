import { MagickImage } from "@imagemagick/magick-wasm";

import { magickLoaded } from "../magick";

/** Whether libjpeg runs out of data before the picture's last row. */
export const lacksData = async (jpeg: Uint8Array) => {
  await magickLoaded;
  const image = MagickImage.create();
  let isShort = false;
  image.onWarning = ({ error }) => {
    isShort ||= [error, ...error.relatedErrors].some(({ message }) =>
      /premature|instead of RST/i.test(message),
    );
  };
  try {
    image.read(jpeg);
    return isShort;
  } catch {
    return true;
  } finally {
    image.dispose();
  }
};
