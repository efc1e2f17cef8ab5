import {
  type Picture,
  type SearchableSource,
  toSearchablePdf,
} from "@right-click/common/export/searchablePdf";
import type { PageLayout } from "@right-click/common/page/layout";
import { profileOfJpeg } from "@right-click/common/pictures/jpeg";
import { storedPictures } from "@right-click/common/pictures/stored";
import sharp from "sharp";
import { asBuffer, type ImageFormat } from "@/documents/format";
import { type ImagePage, withImage } from "@/documents/image/openImage";
import { encodeBilevel } from "@/searchable/encodeBilevel";

/** As PNG these would grow tenfold, to keep detail that they never held. */
const photoFormats: ImageFormat[] = ["HEIC", "AVIF"];

/** A colour box that names Display P3's primaries by their number. */
const DISPLAY_P3_BOX = "colrnclx\0\x0c";

/** HEIC's decoder gives the stored colours, and says nothing of what they mean. */
const profileOfHeic = async (bytes: Uint8Array) => {
  const { icc } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (icc || !asBuffer(bytes).includes(DISPLAY_P3_BOX)) return icc;
  const dot = sharp(Buffer.alloc(3), {
    raw: { width: 1, height: 1, channels: 3 },
  });
  return profileOfJpeg(await dot.withIccProfile("p3").jpeg().toBuffer());
};

/** What a PDF can hold keeps its data. Other pictures are encoded as a viewer shows them. */
const encodePicture = (page: ImagePage) =>
  withImage(page, async ({ image, isGrey }): Promise<Picture> => {
    const { density: dpi, bitsPerSample } = await image.metadata();
    const stored = storedPictures(page.bytes).at(page.index);
    if (stored) return { ...stored.picture, dpi };
    image.toColourspace(isGrey ? "b-w" : "srgb");
    if (photoFormats.includes(page.format)) {
      image.flatten({ background: "white" }).jpeg({ quality: 92 });
      const profile =
        page.format === "HEIC" ? await profileOfHeic(page.bytes) : undefined;
      return { format: "jpeg", bytes: await image.toBuffer(), dpi, profile };
    }
    if (bitsPerSample === 1 && isGrey)
      return { ...(await encodeBilevel(image)), dpi };
    image.png(bitsPerSample === 1 ? { colours: 2, effort: 1 } : {});
    return { format: "png", bytes: await image.toBuffer(), dpi };
  });

const writeSearchablePdf = ({
  pages,
  source,
}: {
  pages: PageLayout[];
  source: SearchableSource;
}) => toSearchablePdf(pages, source);

export const searchableTasks = { encodePicture, writeSearchablePdf };
