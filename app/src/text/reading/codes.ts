import type { Block, PageLayout } from "@right-click/common/page/layout";
import type { Quad } from "@right-click/common/page/words";
import { Mutex } from "async-mutex";
import debounce from "lodash/debounce";
import range from "lodash/range";
import uniqBy from "lodash/uniqBy";
import { stopIfCancelled } from "@/files/task";
import { isActive, useJobs } from "@/jobs/jobs";
import { keptDocuments, loadCatalogue } from "@/text/kept/keptText";
import type { KeptDocument } from "@/text/kept/types";
import { withReading } from "@/text/reading/holdReading";
import { isFinished, type Reading } from "@/text/reading/reading";

/** Each must be drawn, so later pages are looked at only when they are shown. */
const PAGES_LOOKED_AT = 10;
const QUIET_MS = 5000;

/** A page's QR codes and barcodes. They are kept with its text, for searches and exports. */
export const findCodes = async (reading: Reading, number: number) => {
  const pages = await reading.open();
  const found = uniqBy(await pages.findCodes(number), "text");
  if (found.length > 0)
    await reading.noteCodes(
      number,
      found.map(({ text }) => text),
    );
  return found;
};

export const keepCodes = async (reading: Reading, signal: AbortSignal) => {
  const state = reading.state.getState();
  if (state.areCodesKept) return;
  for (const at of range(Math.min(state.summaries.length, PAGES_LOOKED_AT))) {
    // The server may have read a page that the device cannot draw.
    await findCodes(reading, at + 1).catch(() => undefined);
    stopIfCancelled(signal);
  }
  if (isFinished(state)) await reading.save([], { areCodesKept: true });
};

/** Drawing every PDF would drain a battery, so only what OCR has read is looked at. */
const lacksCodes = (document: KeptDocument) =>
  Boolean(document.engine ?? document.originalId) &&
  !document.isPartial &&
  !document.areCodesKept;

/** Looks for codes in the background, whenever no job needs the device. */
export const startKeepingCodes = () => {
  const turn = new Mutex();
  const catchUp = async () => {
    await loadCatalogue();
    for (const { path } of keptDocuments().filter(lacksCodes)) {
      if (useJobs.getState().jobs.some(isActive)) return;
      // A file that is out of reach now is met again after the next job.
      await withReading(path, undefined, keepCodes).catch(() => undefined);
    }
  };
  const whenQuiet = debounce(() => void turn.runExclusive(catchUp), QUIET_MS);
  useJobs.subscribe(whenQuiet);
  whenQuiet();
};

const blockAtFoot = (text: string, { height }: PageLayout): Block => {
  const box = range(4).map(() => [0, height]) as Quad;
  const lines = text.split(/\r?\n/).map((line) => ({
    box,
    confidence: 1,
    words: [{ text: line, box, confidence: 1 }],
  }));
  return { type: "paragraph", role: "code", box, lines };
};

/** The pages, each followed by those of its codes that it does not also print. */
export const withCodes = async (
  reading: Reading,
  pages: PageLayout[],
  signal: AbortSignal,
) => {
  await keepCodes(reading, signal);
  const { summaries } = reading.state.getState();
  return pages.map((page) => {
    const { text = "", codes = [] } = summaries[page.number - 1] ?? {};
    const added = codes
      .filter((code) => !text.includes(code))
      .map((code) => blockAtFoot(code, page));
    return { ...page, blocks: [...page.blocks, ...added] };
  });
};
