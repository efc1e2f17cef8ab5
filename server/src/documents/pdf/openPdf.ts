import attempt from "lodash/attempt.js";
import { ApiError } from "@/apiError";
import { asBuffer } from "@/documents/format";
import { type Pdfium, withPdfium } from "@/documents/pdf/pdfium";
import { damagedFile } from "@/documents/refusals";
import type { InspectedSource, Source } from "@/documents/source";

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

/** PDFium reads through an FPDF_FILEACCESS, and so copies only what it needs. */
const open = (pdfium: Pdfium, { bytes, password }: Source) => {
  const runtime = pdfium.pdfium;
  const readBlock = runtime.addFunction(
    (_: number, position: number, target: number, size: number) => {
      runtime.HEAPU8.set(bytes.subarray(position, position + size), target);
      return 1;
    },
    "iiiii",
  );
  const access = runtime.wasmExports.malloc(12);
  runtime.HEAPU32.set([bytes.length, readBlock, 0], access / 4);
  const document =
    pdfium.FPDF_LoadCustomDocument(access, password ?? "") ||
    pdfium.FPDF_LoadCustomDocument(access, "");
  const close = () => {
    pdfium.FPDF_CloseDocument(document);
    runtime.wasmExports.free(access);
    runtime.removeFunction(readBlock);
  };
  if (document) return { pdfium, document, close };
  const error = refusal(pdfium, password);
  close();
  throw error;
};

/** Opens a PDF for the length of one call. */
export const withPdf = <Result>(
  source: Source,
  use: (pdf: OpenPdf) => Result,
) =>
  withPdfium((pdfium) => {
    const pdf = open(pdfium, source);
    try {
      return use(pdf);
    } finally {
      pdf.close();
    }
  });

/** Short, so that no thread keeps an upload, or piles up what it has parsed. */
const HOLD_MS = 250;

let held: (ReturnType<typeof open> & { id: string }) | undefined;

/** The same, but the PDF stays open for a moment, so that its next pages find their fonts parsed. */
export const withHeldPdf = <Result>(
  source: InspectedSource,
  use: (pdf: OpenPdf) => Result,
) =>
  withPdfium((pdfium) => {
    if (held?.id === source.id && held.pdfium === pdfium) return use(held);
    const pdf = (held = { ...open(pdfium, source), id: source.id });
    setTimeout(() => {
      if (held === pdf) held = undefined;
      // A PDFium that has crashed since may fail again, and is gone anyway.
      attempt(pdf.close);
    }, HOLD_MS).unref();
    return use(pdf);
  });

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
