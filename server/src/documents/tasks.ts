import {
  type FinishedPage,
  finishPage,
  type PageOrder,
} from "@/documents/finishPage";
import { asBuffer, type Format, formatOf } from "@/documents/format";
import { isHugeImage } from "@/documents/image/decodingRoom";
import { loadImagePage } from "@/documents/image/imagePage";
import { tiffPagesOf } from "@/documents/image/tiffPages";
import { mayHaveMasks } from "@/documents/pdf/jpegScan";
import { countPdfPages } from "@/documents/pdf/openPdf";
import { loadPdfPage } from "@/documents/pdf/pdfPage";
import { checkPageCount } from "@/documents/refusals";
import type { InspectedSource, Source, SourcePage } from "@/documents/source";

const countPages = async (source: Source, format: Format) => {
  if (format === "PDF") return countPdfPages(source);
  return format === "TIFF" ? tiffPagesOf(source.bytes).length : 1;
};

const inspectDocument = async (source: Source) => {
  const format = await formatOf(source.bytes);
  const pageCount = await countPages(source, format);
  checkPageCount(pageCount);
  const hasMasks = format === "PDF" && mayHaveMasks(asBuffer(source.bytes));
  const isHuge = format !== "PDF" && (await isHugeImage(source.bytes));
  return { format, pageCount, hasMasks, isHuge };
};

/** A page that needs no OCR comes back finished. */
const loadPage = async (
  order: InspectedSource & PageOrder,
): Promise<SourcePage | FinishedPage> => {
  const { bytes, format } = order;
  const index = order.number - 1;
  const page = await (format === "PDF"
    ? loadPdfPage(order, index)
    : loadImagePage({ bytes, format, index }));
  return page.picture ? page : finishPage({ ...order, page, read: [] });
};

export const documentTasks = { inspectDocument, loadPage, finishPage };
