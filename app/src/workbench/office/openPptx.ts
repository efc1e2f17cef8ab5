import { PptxPresentation } from "@silurus/ooxml/pptx";
import parser from "folder:@silurus/ooxml/dist?pptx_parser_bg.wasm";

import { loadOptions } from "./loadOptions";
import { recordDrawing } from "./recordDrawing";
import type { OfficePage, OpenOffice } from "./types";

const EMU_PER_POINT = 12_700;

const options = loadOptions(parser);

export const open: OpenOffice = async (file, password) => {
  const deck = await PptxPresentation.load(file, { ...options, password });
  await deck.waitUntilLayoutComplete();
  const width = deck.slideWidth / EMU_PER_POINT;
  const toPage = (index: number): OfficePage => ({
    size: { width, height: deck.slideHeight / EMU_PER_POINT },
    draw: (scale) =>
      recordDrawing((canvas) =>
        deck.renderSlide(canvas, index, {
          width: width * scale,
          dpr: 1,
          skipMediaControls: true,
        }),
      ),
  });
  return {
    pages: [...Array(deck.slideCount).keys()]
      .filter((index) => !deck.isHidden(index))
      .map(toPage),
    close: () => deck.destroy(),
  };
};
