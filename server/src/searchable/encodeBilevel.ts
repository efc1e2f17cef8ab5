import type { Picture } from "@right-click/common/export/pdf/picturePage";
import { faxPagesOf } from "@right-click/common/pictures/fax";
import type { Sharp } from "sharp";

/** The most rows that libvips puts in one strip. */
const ROWS_A_STRIP = 32_768;
/** Print takes far less in Group 4. Dithering can take more than its bare bits. */
const DITHERED_BITS_A_PIXEL = 0.25;

/** Codes a picture as black and white, parted at mid-grey, with no further loss. */
export const encodeBilevel = async (image: Sharp): Promise<Picture> => {
  image.toColourspace("b-w");
  const [fax] = faxPagesOf(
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
  );
  const bits = fax ? fax.bytes.length * 8 : Infinity;
  if (fax && bits < fax.width * fax.height * DITHERED_BITS_A_PIXEL) return fax;
  const bytes = await image
    .threshold()
    .png({ colours: 2, effort: 1 })
    .toBuffer();
  return bytes.length * 8 < bits ? { format: "png", bytes } : fax;
};
