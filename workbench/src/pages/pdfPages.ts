import type { Bytes, ByteSource } from "../bytes";
import { openPdf } from "../pdf/openPdf";
import { pageSize, renderPdfPage } from "../pdf/renderPdfPage";
import { type PdfSource, unlock } from "../pdf/unlock";
import { layOutOwnText, markedItemsOf, withOwnText } from "./ownText";
import { type Pages, scaleFor } from "./pages";

type Layer = [id: string, { visible: boolean }];

const MAX_HELD_BYTES = 32_000_000;

/** pdf.js keeps all that it reads, so a long document is opened afresh now and then. */
const keepOpen = async (source: ByteSource, password?: string) => {
  let held = 0;
  const read: ByteSource["read"] = (offset, length) => {
    held += length;
    return source.read(offset, length);
  };
  const open = async () => {
    held = 0;
    return openPdf({ ...source, read }, password).finally(() => (held = 0));
  };
  let opened = open();
  await opened;
  return () => (held > MAX_HELD_BYTES ? (opened = open()) : opened);
};

export const pdfPages = async (source: PdfSource): Promise<Pages> => {
  const currentPdf = await unlock(source, (password) =>
    keepOpen(source, password),
  );
  const pageCount = (await currentPdf()).numPages;
  const pageAt = async (number: number) => (await currentPdf()).getPage(number);
  return {
    pageCount,
    draw: async (number, pixels) => {
      const page = await pageAt(number);
      return renderPdfPage(page, scaleFor(pageSize(page), pixels));
    },
    ownText: async (number) => {
      const page = await pageAt(number);
      return layOutOwnText(page, await markedItemsOf(page));
    },
    withOwnText: async (read) => withOwnText(await pageAt(read.number), read),
    cut: async (numbers) => {
      const pdf = await currentPdf();
      const layers = [...(await pdf.getOptionalContentConfig())] as Layer[];
      // A cut would show hidden layers, since it leaves their settings behind.
      if (layers.some(([, { visible }]) => !visible)) return null;
      const includePages = numbers.map((number) => number - 1);
      return (await pdf.extractPages([
        { document: null, includePages },
      ])) as Bytes | null;
    },
  };
};
