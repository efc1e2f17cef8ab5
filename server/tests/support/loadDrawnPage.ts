import { randomUUID } from "node:crypto";
import { loadPdfPage } from "@/documents/pdf/pdfPage";
import { buildPdf } from "./pdfs";

/** What the server finds on a PDF's page before any OCR. */
export const loadDrawnPage = async (draw: Parameters<typeof buildPdf>[0]) =>
  loadPdfPage(
    {
      id: randomUUID(),
      format: "PDF",
      hasMasks: false,
      bytes: await buildPdf(draw),
    },
    0,
  );
