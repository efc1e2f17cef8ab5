import { DocxDocument, type DocxTextRunInfo } from "@silurus/ooxml/docx";
import parser from "folder:@silurus/ooxml/dist?docx_parser_bg.wasm";

import { loadOptions } from "./loadOptions";
import type { Layer, Link, OfficePage, OpenOffice } from "./types";

const options = loadOptions(parser);

export const open: OpenOffice = async (file, { password }) => {
  const document = await DocxDocument.load(file, { ...options, password });
  await document.waitUntilLayoutComplete();

  const toLink = ({ hyperlink, x, y, w, h }: DocxTextRunInfo): Link[] => {
    const target =
      hyperlink?.kind === "internal"
        ? document.getBookmarkPage(hyperlink.ref)
        : hyperlink?.url;
    if (target === undefined) return [];
    return [{ rect: { x, y, width: w, height: h }, target }];
  };

  const toPage = (_: unknown, index: number): OfficePage => {
    const { widthPt: width, heightPt: height } = document.pageSize(index);
    const render: Layer["render"] = async (canvas, scale) => {
      const links: Link[] = [];
      await document.renderPage(canvas, index, {
        width: width * scale,
        dpr: 1,
        onTextRun: (run) => links.push(...toLink(run)),
      });
      return links;
    };
    const size = { width, height };
    return { size, layers: [{ place: { x: 0, y: 0, ...size }, render }] };
  };

  return {
    pages: Array.from({ length: document.pageCount }, toPage),
    isDamaged: () => document.partFailures.length > 0,
    close: () => document.destroy(),
  };
};
