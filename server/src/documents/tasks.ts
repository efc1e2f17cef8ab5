import { layOutPage } from "@right-click/common/layout/layOutPage";
import type { PageWords } from "@right-click/common/page/pageWords";
import { createCompoundTest } from "@/documents/compounds";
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

const loadPage = (
  page: InspectedSource & { index: number },
): Promise<SourcePage> => {
  const { bytes, format, index } = page;
  return format === "PDF"
    ? loadPdfPage(page, index)
    : loadImagePage({ bytes, format, index });
};

const layOut = ({ words, number }: { words: PageWords; number: number }) =>
  layOutPage(words, number, createCompoundTest(words.runs));

export const documentTasks = { inspectDocument, loadPage, layOut };
