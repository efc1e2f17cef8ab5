import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import files from "folder:zxing-wasm/dist/reader?wasm$";

// Left to itself, the library would fetch its WebAssembly from a third party.
prepareZXingModule({
  overrides: { wasmBinary: files["zxing_reader.wasm"].slice().buffer },
});

/** The QR codes and barcodes in a picture, with their corners in its pixels. */
export const findCodes = async (pixels: ImageData) =>
  (await readBarcodes(pixels)).map(({ text, format, position }) => ({
    text,
    format,
    corners: [
      position.topLeft,
      position.topRight,
      position.bottomRight,
      position.bottomLeft,
    ],
  }));
