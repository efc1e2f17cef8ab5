import {
  JpegEmbedder,
  PDFName,
  PDFRawStream,
  PDFStream,
  type PDFDocument,
  type PDFRef,
} from "@cantoo/pdf-lib";

import type { FaxPicture } from "../../pictures/fax";
import { profileOfJpeg, stripJpeg } from "../../pictures/jpeg";

/** Viewers ignore a profile inside a picture: it counts only as its colour space. */
export const colourSpace = (
  { context }: PDFDocument,
  channels: 1 | 3,
  deflatedProfile: Uint8Array,
) => {
  const device = PDFName.of(channels === 1 ? "DeviceGray" : "DeviceRGB");
  if (!deflatedProfile.length) return device;
  const profile = context.stream(deflatedProfile, {
    N: channels,
    Alternate: device,
    Filter: "FlateDecode",
  });
  return context.obj(["ICCBased", context.register(profile)]);
};

/** The JPEG's pixels and colours, without where and with what it was taken. */
export const embedJpeg = async (document: PDFDocument, file: Uint8Array) => {
  const { context } = document;
  const jpeg = await JpegEmbedder.for(stripJpeg(file));
  const ref = await jpeg.embedIntoContext(context);
  const profile = profileOfJpeg(file);
  if (profile.length && jpeg.colorSpace === "DeviceRGB") {
    const deflated = context.flateStream(profile).getContents();
    context
      .lookup(ref, PDFStream)
      .dict.set(PDFName.of("ColorSpace"), colourSpace(document, 3, deflated));
  }
  return ref;
};

/** Adds lossless compression over a picture's own. */
export const deflateImage = ({ context }: PDFDocument, ref: PDFRef) => {
  const image = context.lookup(ref, PDFStream);
  const filter = PDFName.of("Filter");
  image.dict.set(filter, context.obj(["FlateDecode", image.dict.get(filter)]));
  const deflated = context.flateStream(image.getContents()).getContents();
  context.assign(ref, PDFRawStream.of(image.dict, deflated));
};

/** A stencil paints only its black pixels. */
export const embedFax = (
  { context }: PDFDocument,
  { bytes, width, height, isInverted }: FaxPicture,
  isStencil = false,
) =>
  context.register(
    context.stream(bytes, {
      Type: "XObject",
      Subtype: "Image",
      Width: width,
      Height: height,
      BitsPerComponent: 1,
      ...(isStencil ? { ImageMask: true } : { ColorSpace: "DeviceGray" }),
      Filter: "CCITTFaxDecode",
      DecodeParms: {
        K: -1,
        Columns: width,
        Rows: height,
        BlackIs1: isInverted,
      },
    }),
  );
