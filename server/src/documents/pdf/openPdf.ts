import { ApiError } from "@/apiError";
import { asBuffer } from "@/documents/format";
import { type Pdfium, withPdfium } from "@/documents/pdf/pdfium";
import { damagedFile } from "@/documents/refusals";
import type { Source } from "@/documents/source";

export type OpenPdf = { pdfium: Pdfium; document: number };

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

const refusal = (pdfium: Pdfium, password?: string) => {
  const error = pdfium.FPDF_GetLastError();
  if (error === SECURITY_ERROR)
    return new ApiError(
      "unsupported_type",
      "The PDF is locked by a certificate or a rights manager, not by a password.",
    );
  if (error !== PASSWORD_ERROR) return damagedFile("PDF");
  return password
    ? new ApiError("wrong_password", "The password does not open this PDF.")
    : new ApiError("password_required", "This PDF needs a password.");
};

/** Lends an FPDF_FILEACCESS, through which PDFium copies only what it needs. */
const withFileAccess = <Result>(
  pdfium: Pdfium,
  bytes: Uint8Array,
  use: (access: number) => Result,
) => {
  const runtime = pdfium.pdfium;
  const readBlock = runtime.addFunction(
    (_: number, position: number, target: number, size: number) => {
      runtime.HEAPU8.set(bytes.subarray(position, position + size), target);
      return 1;
    },
    "iiiii",
  );
  try {
    return pdfium.borrow(12, (access) => {
      runtime.HEAPU32.set([bytes.length, readBlock, 0], access / 4);
      return use(access);
    });
  } finally {
    runtime.removeFunction(readBlock);
  }
};

/** Opens a PDF for the length of one call, so that no thread keeps an upload. */
export const withPdf = <Result>(
  { bytes, password }: Source,
  use: (pdf: OpenPdf) => Result,
) =>
  withPdfium((pdfium) =>
    withFileAccess(pdfium, bytes, (access) => {
      const document =
        pdfium.FPDF_LoadCustomDocument(access, password ?? "") ||
        pdfium.FPDF_LoadCustomDocument(access, "");
      if (!document) throw refusal(pdfium, password);
      try {
        return use({ pdfium, document });
      } finally {
        pdfium.FPDF_CloseDocument(document);
      }
    }),
  );

/** PDFium salvages the start of a cut file, which would pass for the whole. */
const isCutShort = ({ pdfium, document }: OpenPdf, file: Buffer) =>
  !pdfium.FPDF_DocumentHasValidCrossReferenceTable(document) &&
  file.includes(
    " obj",
    Math.max(0, file.lastIndexOf("%%EOF"), file.lastIndexOf("startxref")),
  );

export const countPdfPages = (source: Source) =>
  withPdf(source, (pdf) => {
    const count = pdf.pdfium.FPDF_GetPageCount(pdf.document);
    if (count === 0 || isCutShort(pdf, asBuffer(source.bytes)))
      throw damagedFile("PDF");
    return count;
  });
