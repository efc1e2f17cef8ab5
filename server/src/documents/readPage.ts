import { createHash } from "node:crypto";
import { layOutPage } from "@right-click/common/layout/layOutPage";
import type { PageLayout } from "@right-click/common/page/layout";
import type { ErrorCode } from "@right-click/common/api/errors";
import { ApiError } from "@/apiError";
import type { Format } from "@/documents/format";
import { toPageWords, transformRuns } from "@/documents/pageWords";
import type { Picture, Source, SourcePage } from "@/documents/source";
import type { Engine, Reading, ReadingHints } from "@/ocr/engine";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

type PageResult = { layout: PageLayout; failure?: ApiError };

/** Faults of one page. Any other error ends the whole reading. */
const PAGE_FAULTS: ErrorCode[] = [
  "damaged_file",
  "page_too_large",
  "unreadable_script",
];

/** Stands in for the size of a page that would not load. */
const A4 = { width: 595, height: 842 };

const asPageFault = (error: unknown) => {
  if (error instanceof ApiError && PAGE_FAULTS.includes(error.code))
    return error;
  throw error;
};

/** Makes the function that reads one page of a document, by its number. */
export const createPageReader = (
  source: Source & { format: Format },
  hints: ReadingHints,
  engine: Engine,
  workers: Workers,
) => {
  const readings = new Map<string, Promise<Reading>>();

  /** A logo or a letterhead is the same on every page, so it is read once. */
  const readOnce = (raster: Raster) => {
    const key = createHash("sha1")
      .update(`${raster.width}:`)
      .update(raster.data)
      .digest("hex");
    const reading = readings.get(key) ?? engine(raster, hints, workers);
    readings.set(key, reading);
    return reading;
  };

  const readPicture = async (
    { raster, toPage }: Picture,
    { layer }: SourcePage,
  ) => {
    const { runs } = await (layer?.trusted.length
      ? readOnce(raster)
      : engine(raster, hints, workers));
    return transformRuns(runs, toPage);
  };

  return async (number: number): Promise<PageResult> => {
    let page: SourcePage = A4;
    try {
      page = await workers.run("loadPage", { ...source, index: number - 1 });
      const read = page.picture ? await readPicture(page.picture, page) : [];
      return {
        layout: layOutPage(toPageWords(page, read, hints.rotation), number),
      };
    } catch (error) {
      const failure = asPageFault(error);
      // With no reading to judge it by, another tool's OCR is all there is.
      const hidden =
        page.layer?.doubted.filter(({ words }) => words[0].isInvisible) ?? [];
      const layer = {
        trusted: [...(page.layer?.trusted ?? []), ...hidden],
        doubted: [],
      };
      return {
        layout: layOutPage(
          toPageWords({ ...page, layer }, [], hints.rotation),
          number,
        ),
        failure,
      };
    }
  };
};
