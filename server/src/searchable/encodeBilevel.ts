import type { Picture } from "@right-click/common/export/pdf/picturePage";
import { faxPagesOf } from "@right-click/common/pictures/fax";
import type { Sharp } from "sharp";

/** The most rows that libvips puts in one strip. */
const ROWS_A_STRIP = 32_768;
/** Print takes far less in Group 4. Dithering can take more than its bare bits. */
const DITHERED_BITS_A_PIXEL = 0.25;

/** Codes a grey picture in Group 4, parted at mid-grey. One of over 32,768 rows gives nothing. */
export const encodeFax = async (image: Sharp) =>
  faxPagesOf(
    await image
      .clone()
      .tiff({
        compression: "ccittfax4",
        bitdepth: 1,
        miniswhite: true,
        tileHeight: ROWS_A_STRIP,
        xres: 1,
        yres: 1,
      })
      .toBuffer(),
  ).at(0);

/** Codes a grey picture as black and white, parted at mid-grey, with no further loss. */
export const encodeBilevel = async (image: Sharp): Promise<Picture> => {
  const fax = await encodeFax(image);
  if (
    fax &&
    fax.bytes.length * 8 < fax.width * fax.height * DITHERED_BITS_A_PIXEL
  )
    return fax;
  const bytes = await image
    .threshold()
    .png({ colours: 2, effort: 1 })
    .toBuffer();
  return fax && fax.bytes.length < bytes.length
    ? fax
    : { format: "png", bytes };
};
