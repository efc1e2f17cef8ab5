import type { PageLayout } from "../../common/src/page/layout";
import type { PageWords } from "../../common/src/page/pageWords";
import { ApiError } from "@/apiError";
import { unpackPage } from "@/documents/packedPage";
import { readDocument, type ReadOptions } from "@/documents/readDocument";
import type { Picture, SourcePage } from "@/documents/source";
import type { Engine } from "@/ocr/engine";
import type { Ribbon } from "@/ocr/ribbon";
import type { Workers } from "@/workers/pool";
import type { TaskInput } from "@/workers/tasks";

/** What each stage made of a page. `lines` are in the picture's pixels. */
export type Trace = {
  picture?: Picture;
  lines?: Ribbon[];
  words?: PageWords;
  layout: PageLayout;
};

/** Reads a file as the server does, and notes what passes between the stages. A refused file has no pages. */
export const traceReading = async (
  bytes: Uint8Array,
  engine: Engine,
  workers: Workers,
): Promise<Trace[]> => {
  const pictures = new Map<number, Picture | undefined>();
  const words = new Map<number, PageWords>();
  const lines = new Map<unknown, Ribbon[]>();
  const run: Workers["run"] = (name, input) =>
    workers.run(name, input).then((output) => {
      if (name === "loadPage") {
        const { number } = input as TaskInput<"loadPage">;
        pictures.set(number, (output as SourcePage).picture);
      }
      return output;
    });
  const watched: Engine = async (raster, ...rest) => {
    const reading = await engine(raster, ...rest);
    lines.set(raster, reading.lines);
    return reading;
  };
  const afterPage: ReadOptions["afterPage"] = async (page) => {
    words.set(page.number, page.words);
  };
  try {
    const { pages } = await readDocument(bytes, { afterPage }, watched, {
      ...workers,
      run,
    });
    return pages.map(unpackPage).map((layout) => ({
      picture: pictures.get(layout.number),
      lines: lines.get(pictures.get(layout.number)?.raster),
      words: words.get(layout.number),
      layout,
    }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return [];
  }
};
