import {
  type CleanedPages,
  toCleanedPdf,
} from "@right-click/common/export/cleanedPdf";
import { toSearchablePdf } from "@right-click/common/export/searchablePdf";
import { layOutPage } from "@right-click/common/layout/layOutPage";
import { type CleanOptions, cleanPhoto } from "@/clean/cleanPhoto";
import { loadPhoto, type ReadPage } from "@/clean/loadPhoto";
import { type PackedPage, unpackPage } from "@/documents/packedPage";

const cleanPage = async (page: ReadPage & CleanOptions) => {
  const photo = await loadPhoto(page);
  if (!photo) return undefined;
  const { pages, corners } = await cleanPhoto(photo, page.words, page);
  return {
    corners,
    pages: pages.map(({ picture, words }) => ({
      picture,
      layout: layOutPage(words, page.number),
    })),
  };
};

/** `others` are a PDF's pages that were read but are no scans: they only gain their text. */
const writeCleanedPdf = async ({
  cleaned,
  others,
  source,
}: {
  cleaned: CleanedPages;
  others: PackedPage[];
  source?: { pdf: Uint8Array; password?: string };
}) => {
  if (!source) return toCleanedPdf(cleaned);
  const pdf = await toSearchablePdf(others.map(unpackPage), source);
  return cleaned.size > 0 ? toCleanedPdf(cleaned, { ...source, pdf }) : pdf;
};

export const cleanTasks = { cleanPage, writeCleanedPdf };
