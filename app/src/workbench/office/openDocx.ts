import { DocxDocument } from "@silurus/ooxml/docx";
import parser from "folder:@silurus/ooxml/dist?docx_parser_bg.wasm";

import { loadOptions } from "./loadOptions";
import { recordDrawing } from "./recordDrawing";
import type { OfficePage, OpenOffice } from "./types";

const options = loadOptions(parser);

export const open: OpenOffice = async (file, password) => {
  const document = await DocxDocument.load(file, { ...options, password });
  await document.waitUntilLayoutComplete();
  const toPage = (_: unknown, index: number): OfficePage => {
    const { widthPt: width, heightPt: height } = document.pageSize(index);
    return {
      size: { width, height },
      draw: (scale) =>
        recordDrawing((canvas) =>
          document.renderPage(canvas, index, { width: width * scale, dpr: 1 }),
        ),
    };
  };
  return {
    pages: Array.from({ length: document.pageCount }, toPage),
    close: () => document.destroy(),
  };
};
