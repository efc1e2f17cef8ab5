import {
  type PageSummary,
  summarise,
} from "@right-click/common/search/pageText";

import { isPdfName } from "../fileKinds";
import { type PdfSource, unlock } from "../pdf/unlock";
import { readPlainText } from "./readPlainText";

type Input = {
  source: PdfSource;
  /** Given the pages from index `first` on. One that holds no text is null. */
  keep: (
    pageCount: number,
    first: number,
    pages: (PageSummary | null)[],
  ) => Promise<void>;
};

const PAGES_AT_ONCE = 20;
/** After this many scanned pages in a row, one without text is not checked for being blank. */
const SCAN_STREAK = 2;
const MAX_TEXT_BYTES = 1_000_000;
/** A text file is indexed in pages of about this size, cut at white space. */
const TEXT_PAGE = /[^]{1,3000}(?=\n|$)|[^]{1,3000}\S{0,100}/g;

const readPdf = async ({ source, keep }: Input) => {
  const { openPdf } = await import("../pdf/openPdf");
  const { itemsOf, layOutOwnText, needsReading } =
    await import("../pages/ownText");
  const pdf = await unlock(source, (password) => openPdf(source, password));
  let scansInARow = 0;
  const summariseOwn = async (number: number) => {
    const page = await pdf.getPage(number);
    const items = await itemsOf(page);
    const isScan =
      items.length === 0 &&
      (scansInARow >= SCAN_STREAK || (await needsReading(page, items)));
    scansInARow = isScan ? scansInARow + 1 : 0;
    if (isScan) return null;
    return {
      ...summarise(layOutOwnText(page, items)),
      isOwnText: true,
      needsReading: await needsReading(page, items),
    };
  };

  const waiting = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    waiting.push(await summariseOwn(number).catch(() => null));
    if (number % PAGES_AT_ONCE === 1 || number === pdf.numPages)
      await keep(pdf.numPages, number - waiting.length, waiting.splice(0));
  }
  await pdf.destroy();
};

const readText = async ({ source, keep }: Input) => {
  const whole = await readPlainText({ source, maxBytes: MAX_TEXT_BYTES });
  const pages = (whole.match(TEXT_PAGE) ?? []).map((text) => ({
    text,
    doubtCount: 0,
    hasFailed: false,
    isOwnText: true,
  }));
  await keep(pages.length, 0, pages);
};

/** Summarises the text that a PDF or a text file holds, with no OCR. */
export const readOwnText = (input: Input) =>
  isPdfName(input.source.name) ? readPdf(input) : readText(input);
