import "./iterableStreams";
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

import {
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { type ByteSource, CHUNK_SIZE } from "../bytes";
import { WorkbenchError } from "../errors";
import { createMaskingCanvas, SoftMaskFilters } from "./softMasks";

declare const fonts: FontFaceSet;

const DATA_FOLDERS = {
  cMapUrl: () => import("folder:pdfjs-dist/cmaps?bcmap$"),
  standardFontDataUrl: () =>
    import("folder:pdfjs-dist/standard_fonts?(pfb|ttf)$"),
  wasmUrl: () => import("folder:pdfjs-dist/wasm?wasm$"),
};

/** Gives pdf.js its fonts and decoders from the bundle, not from a server. */
class BundledData {
  async fetch(request: { kind: keyof typeof DATA_FOLDERS; filename: string }) {
    const { default: files } = await DATA_FOLDERS[request.kind]();
    const bytes = files[request.filename];
    if (!bytes) throw new Error(`pdf.js has no ${request.filename}`);
    return bytes.slice();
  }
}

/** As much of a document as pdf.js needs to draw. */
const ownerDocument = {
  fonts,
  createElement: createMaskingCanvas,
};

const explain = (error: unknown, name: string) => {
  const { name: type, code } = error as Error & { code?: number };
  if (type !== "PasswordException") {
    return new WorkbenchError("unreadablePdf", { name });
  }
  const isMissing = code === PasswordResponses.NEED_PASSWORD;
  return new WorkbenchError(isMissing ? "passwordNeeded" : "wrongPassword", {
    name,
  });
};

/** Opens a PDF for drawing, reading only the parts that are used. */
export const openPdf = async (source: ByteSource, password?: string) => {
  const range = new PDFDataRangeTransport(source.size, null);
  let readFailure: unknown;
  range.requestDataRange = (start, end) =>
    void source.read(start, end - start).then(
      (bytes) => range.onDataRange(start, bytes),
      (error: unknown) => {
        readFailure = error;
        return loading.destroy();
      },
    );

  const loading = getDocument({
    range,
    rangeChunkSize: CHUNK_SIZE / 4,
    disableAutoFetch: true,
    disableStream: true,
    password,
    ownerDocument,
    BinaryDataFactory: BundledData,
    FilterFactory: SoftMaskFilters,
    useSystemFonts: false,
    verbosity: 0,
  });
  try {
    return await loading.promise;
  } catch (error) {
    throw readFailure ?? explain(error, source.name);
  }
};
