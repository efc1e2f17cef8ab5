import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

/** PDFium's C functions, and ways to reach the memory that they point into. */
export type Pdfium = WrappedPdfiumModule & {
  /** Calls with room for `count` floats, and returns what was written there. */
  floats: (count: number, call: (pointer: number) => unknown) => number[];
  integers: (count: number, call: (pointer: number) => unknown) => number[];
  doubles: (count: number, call: (pointer: number) => unknown) => number[];
  /** Calls once to learn the size of a UTF-16 text, and again to read it. */
  text: (call: (pointer: number, size: number) => number) => string;
  /** Lends `size` bytes for the length of one call. */
  borrow: <Result>(size: number, use: (pointer: number) => Result) => Result;
};

const SCRATCH_BYTES = 64;

const start = async (): Promise<Pdfium> => {
  const wasm = createRequire(import.meta.url).resolve(
    "@embedpdf/pdfium/pdfium.wasm",
  );
  const library = await init({
    wasmBinary: new Uint8Array(await readFile(wasm)).buffer,
  });
  library.PDFiumExt_Init();
  const { pdfium: runtime } = library;
  const { malloc, free } = runtime.wasmExports;
  const scratch = malloc(SCRATCH_BYTES);

  // The heap's views are replaced when it grows, so each read looks them up.
  const reader =
    (view: "HEAPF32" | "HEAP32" | "HEAPF64"): Pdfium["floats"] =>
    (count, call) => {
      call(scratch);
      const heap = runtime[view];
      const first = scratch / heap.BYTES_PER_ELEMENT;
      const values: number[] = [];
      for (let at = first; at < first + count; at++) values.push(heap[at]);
      return values;
    };

  const borrow: Pdfium["borrow"] = (size, use) => {
    const pointer = malloc(size);
    if (!pointer) throw new RangeError("PDFium is out of memory");
    try {
      return use(pointer);
    } finally {
      free(pointer);
    }
  };

  return {
    ...library,
    // The library's wrappers cost more than the calls, and only strings need them.
    ...runtime.wasmExports,
    FPDF_LoadCustomDocument: library.FPDF_LoadCustomDocument,
    FPDFAnnot_GetStringValue: library.FPDFAnnot_GetStringValue,
    FPDFAnnot_GetNumberValue: library.FPDFAnnot_GetNumberValue,
    floats: reader("HEAPF32"),
    integers: reader("HEAP32"),
    doubles: reader("HEAPF64"),
    borrow,
    text: (call) => {
      const size = call(0, 0);
      if (size === 0) return "";
      return borrow(size, (pointer) => {
        call(pointer, size);
        return runtime.UTF16ToString(pointer);
      });
    },
  };
};

/** WebAssembly memory never shrinks, so an instance this large is let go. */
const MAX_KEPT_HEAP_BYTES = 192 * 1024 * 1024;

let instance: Promise<Pdfium> | undefined;

/** Runs `use` on this thread's PDFium, which is replaced if it crashes. */
export const withPdfium = async <Result>(
  use: (pdfium: Pdfium) => Result,
): Promise<Result> => {
  const pdfium = await (instance ??= start());
  try {
    return use(pdfium);
  } catch (error) {
    if (error instanceof Error && error.name === "RuntimeError")
      instance = undefined;
    throw error;
  } finally {
    if (pdfium.pdfium.HEAPU8.length > MAX_KEPT_HEAP_BYTES) instance = undefined;
  }
};
