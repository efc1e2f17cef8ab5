import { emptyPage } from "@right-click/common/page/contents";

import { type ByteSource, readAll } from "../bytes";
import { redraw } from "../image/canvas";
import { listPages } from "../image/decodeImage";
import { scaleSize } from "../image/geometry";
import { type Pages, scaleFor } from "./pages";

export const imagePages = async (source: ByteSource): Promise<Pages> => {
  const pages = await listPages(source.name, await readAll(source));
  return {
    pageCount: pages.length,
    draw: async (number, pixels) => {
      const page = await pages[number - 1]();
      const scale = Math.min(1, scaleFor(page, pixels));
      return redraw(page, scaleSize(page, scale), "white");
    },
    cut: async () => null,
    ownText: async (number) => emptyPage(number),
    withOwnText: async (read) => read,
  };
};
