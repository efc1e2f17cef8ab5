import { createHash } from "node:crypto";
import type { TextRun } from "@right-click/common/page/words";
import { ApiError } from "@/apiError";
import type { FinishedPage } from "@/documents/finishPage";
import { transformRuns, withInk } from "@/documents/pageWords";
import { unreadableScript } from "@/documents/refusals";
import type { InspectedSource, SourcePage } from "@/documents/source";
import { type InkedReading, readPicture } from "@/ink/readPicture";
import type { Engine, ReadingHints } from "@/ocr/engine";
import type { Raster } from "@/pixels/raster";
import type { Workers } from "@/workers/pool";

type PageResult = FinishedPage & { failure?: ApiError };

type Outcome = { page: SourcePage; read: TextRun[]; failure?: ApiError };

/** Stands in for the size of a page that would not load. */
const A4 = { width: 595, height: 842 };
/** Hashing more than this would hold up the main thread. */
const MAX_REMEMBERED_BYTES = 8_000_000;

const asUnloadedPage = (error: unknown): Outcome => {
  if (!(error instanceof ApiError)) throw error;
  return { page: A4, read: [], failure: error };
};

const isInvisible = ({ words }: TextRun) => words[0].isInvisible;

/** Makes the function that reads one page of a document, by its number. */
export const createPageReader = (
  source: InspectedSource,
  hints: ReadingHints,
  engine: Engine,
  workers: Workers,
) => {
  const readings = new Map<string, Promise<InkedReading>>();
  const readAnew = (raster: Raster) =>
    readPicture(engine, raster, hints, workers);

  /** A logo or a letterhead is the same on every page, so it is read once. */
  const readOnce = (raster: Raster) => {
    const key = createHash("sha1")
      .update(`${raster.width}:`)
      .update(raster.data)
      .digest("hex");
    const reading = readings.get(key) ?? readAnew(raster);
    readings.set(key, reading);
    return reading;
  };

  const readPage = async (loaded: SourcePage): Promise<Outcome> => {
    if (!loaded.picture) return { page: loaded, read: [] };
    const { raster, toPage } = loaded.picture;
    const isSmallPart =
      loaded.layer?.trusted.length &&
      raster.data.length <= MAX_REMEMBERED_BYTES;
    const { runs, ink, unreadScript } = await (isSmallPart
      ? readOnce(raster)
      : readAnew(raster));
    const page = withInk(loaded, ink, toPage);
    const read = transformRuns(runs, toPage);
    if (!unreadScript) return { page, read };
    if (!page.layer?.doubted.some(isInvisible))
      return { page, read, failure: unreadableScript(unreadScript) };
    // With no reading to judge it by, another tool's OCR is taken as it is.
    const trusted = [
      ...page.layer.trusted,
      ...page.layer.doubted.filter(isInvisible),
    ];
    return { page: { ...page, layer: { trusted, doubted: [] } }, read };
  };

  return async (number: number, withWords: boolean): Promise<PageResult> => {
    const order = { number, rotation: hints.rotation, withWords };
    const outcome = await workers
      .run("loadPage", { ...source, ...order })
      .then<FinishedPage | Outcome, Outcome>(
        (loaded) => ("packed" in loaded ? loaded : readPage(loaded)),
        asUnloadedPage,
      );
    if ("packed" in outcome) return outcome;
    const { read, failure } = outcome;
    const page = { ...outcome.page, picture: undefined };
    const finished = await workers.run("finishPage", { ...order, page, read });
    return { ...finished, failure };
  };
};
