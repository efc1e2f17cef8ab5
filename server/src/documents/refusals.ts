import { limits } from "@right-click/common/api/limits";
import { ApiError } from "@/apiError";
import type { Size } from "@/documents/source";

export const damagedFile = (kind: string) =>
  new ApiError("damaged_file", `The ${kind} is damaged or cut short.`);

export const checkPixelCount = ({ width, height }: Size) => {
  if (width * height <= limits.pixelsPerPage) return;
  throw new ApiError(
    "page_too_large",
    `A picture of ${width} × ${height} pixels is past the limit of ${limits.pixelsPerPage / 1e6} megapixels a page.`,
  );
};

export const checkPageCount = (count: number) => {
  if (count <= limits.pages) return;
  throw new ApiError(
    "too_many_pages",
    `The file has more pages than the limit of ${limits.pages}.`,
  );
};

export const unreadableScript = (script: string) =>
  new ApiError(
    "unreadable_script",
    `The page has text in ${script}, which this server cannot read. A Tesseract .traineddata file in MODELS_DIR adds a script.`,
  );
