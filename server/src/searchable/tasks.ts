import {
  type Picture,
  type SearchableSource,
  toSearchablePdf,
} from "@right-click/common/export/searchablePdf";
import { storedPictures } from "@right-click/common/pictures/stored";
import type { ImageFormat } from "@/documents/format";
import { type ImagePage, withImage } from "@/documents/image/openImage";
import { type PackedPage, unpackPage } from "@/documents/packedPage";
import { encodeBilevel } from "@/searchable/encodeBilevel";

/** As PNG these would grow tenfold, to keep detail that they never held. */
const photoFormats: ImageFormat[] = ["HEIC", "AVIF"];

/** What a PDF can hold keeps its data. Other pictures are encoded as a viewer shows them. */
const encodePicture = (page: ImagePage) =>
  withImage(page, async ({ image, isGrey }): Promise<Picture> => {
    const { density: dpi, bitsPerSample } = await image.metadata();
    const stored = storedPictures(page.bytes).at(page.index);
    if (stored) return { ...stored.picture, dpi };
    image.toColourspace(isGrey ? "b-w" : "srgb");
    if (photoFormats.includes(page.format)) {
      image.flatten({ background: "white" }).jpeg({ quality: 92 });
      return { format: "jpeg", bytes: await image.toBuffer(), dpi };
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
  pages: PackedPage[];
  source: SearchableSource;
}) => toSearchablePdf(pages.map(unpackPage), source);

export const searchableTasks = { encodePicture, writeSearchablePdf };
