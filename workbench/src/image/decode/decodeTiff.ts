import {
  ColorProfile,
  ColorSpace,
  ImageMagick,
  type IMagickImage,
  MagickFormat,
  MagickImageCollection,
  MagickReadSettings,
} from "@imagemagick/magick-wasm";

import type { Bytes } from "../../bytes";
import type { Size } from "../geometry";
import { magickLoaded, pixelsOfImage } from "../magick";
import { checkSize } from "./checkSize";
import { fromPixels } from "./fromPixels";

const settingsFor = (frames?: Partial<MagickReadSettings>) => {
  const format = MagickFormat.Tiff;
  const settings = new MagickReadSettings({ format, ...frames });
  // Photoshop's layers would come as further pages.
  settings.setDefine(format, "ignore-layers", true);
  return settings;
};

/** By orientation, what is left to do after libtiff's mirroring of YCbCr. */
const AFTER_MIRRORING = [1, 1, 1, 1, 1, 5, 7, 5, 7] as const;

const turnUpright = (image: IMagickImage) => {
  if (image.getAttribute("tiff:photometric") === "YCBCR") {
    image.orientation = AFTER_MIRRORING[image.orientation];
  }
  image.autoOrient();
};

/** Gives the profile of an RGB image, which the browser applies far faster. */
const convertToRgb = async (image: IMagickImage) => {
  const profile = image.getColorProfile();
  if (profile?.colorSpace === ColorSpace.sRGB) return profile.data;
  if (profile) {
    const { getDefaultSRGBProfile } = await import("@cantoo/pdf-lib");
    image.transformColorSpace(new ColorProfile(getDefaultSRGBProfile()));
  }
  image.colorSpace = ColorSpace.sRGB;
  return undefined;
};

const decodePage = async (bytes: Bytes, frameIndex: number, size: Size) => {
  checkSize(size);
  const settings = settingsFor({ frameIndex, frameCount: 1 });
  return ImageMagick.read(bytes, settings, async (image) => {
    turnUpright(image);
    const profile = await convertToRgb(image);
    return fromPixels(pixelsOfImage(image), profile);
  });
};

/** A small copy that is stored beside a page is no page of its own. */
export const listTiffPages = async (bytes: Bytes) => {
  await magickLoaded;
  const frames = MagickImageCollection.create();
  frames.ping(bytes, settingsFor());
  const pages = [...frames].flatMap((frame, index) => {
    const size = { width: frame.width, height: frame.height };
    const isCopy = frame.getAttribute("tiff:subfiletype") === "REDUCEDIMAGE";
    return isCopy ? [] : [() => decodePage(bytes, index, size)];
  });
  frames.dispose();
  return pages;
};
