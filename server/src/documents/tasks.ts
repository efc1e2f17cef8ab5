import { type Format, formatOf } from "@/documents/format";
import { loadImagePage } from "@/documents/image/imagePage";
import { tiffPagesOf } from "@/documents/image/tiffPages";
import { countPdfPages } from "@/documents/pdf/openPdf";
import { loadPdfPage } from "@/documents/pdf/pdfPage";
import { checkPageCount } from "@/documents/refusals";
import type { Source, SourcePage } from "@/documents/source";

const countPages = async (source: Source, format: Format) => {
  if (format === "PDF") return countPdfPages(source);
  return format === "TIFF" ? tiffPagesOf(source.bytes).length : 1;
};

const inspectDocument = async (source: Source) => {
  const format = await formatOf(source.bytes);
  const pageCount = await countPages(source, format);
  checkPageCount(pageCount);
  return { format, pageCount };
};

const loadPage = ({
  format,
  index,
  ...source
}: Source & { format: Format; index: number }): Promise<SourcePage> =>
  format === "PDF"
    ? loadPdfPage(source, index)
    : loadImagePage({ bytes: source.bytes, format, index });

export const documentTasks = { inspectDocument, loadPage };
