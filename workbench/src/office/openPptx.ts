import { PptxPresentation, type PptxTextRunInfo } from "@silurus/ooxml/pptx";
import parser from "folder:@silurus/ooxml/dist?pptx_parser_bg.wasm";

import { loadOptions } from "./loadOptions";
import type { Layer, Link, OfficePage, OpenOffice } from "./types";

const EMU_PER_POINT = 12_700;

const options = loadOptions(parser);

export const open: OpenOffice = async (file, { password }) => {
  const deck = await PptxPresentation.load(file, { ...options, password });
  await deck.waitUntilLayoutComplete();
  const size = {
    width: deck.slideWidth / EMU_PER_POINT,
    height: deck.slideHeight / EMU_PER_POINT,
  };
  const shown = [...Array(deck.slideCount).keys()].filter(
    (index) => !deck.isHidden(index),
  );

  const toLink = (run: PptxTextRunInfo, slide: number): Link[] => {
    const { hyperlink, w: width, h: height } = run;
    if (!hyperlink) return [];
    const target =
      hyperlink.kind === "external"
        ? hyperlink.url
        : shown.indexOf(deck.resolveInternalTarget(hyperlink.ref, slide) ?? -1);
    const [x, y] = [run.shapeX + run.inShapeX, run.shapeY + run.inShapeY];
    return target === -1 ? [] : [{ rect: { x, y, width, height }, target }];
  };

  const toPage = (index: number): OfficePage => {
    const render: Layer["render"] = async (canvas, scale) => {
      const links: Link[] = [];
      await deck.renderSlide(canvas, index, {
        width: size.width * scale,
        dpr: 1,
        skipMediaControls: true,
        onTextRun: (run) => links.push(...toLink(run, index)),
      });
      return links;
    };
    return { size, layers: [{ place: { x: 0, y: 0, ...size }, render }] };
  };

  return {
    pages: shown.map(toPage),
    isDamaged: () => deck.partFailures.length > 0,
    close: () => deck.destroy(),
  };
};
