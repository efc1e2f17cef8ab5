import type { Area } from "@right-click/common/export/docx";
import type { PageLayout } from "@right-click/common/page/layout";
import once from "lodash/once";

import { writeAll, type WriteBytes } from "../bytes";
import { createPen } from "../image/canvas";
import { encodeImage } from "../image/encodeImage";
import { openPages, turned } from "../pages/openPages";
import type { PdfSource } from "../pdf/unlock";

export type ReadFile = { name: string; source: PdfSource; pages: PageLayout[] };

/** An A4 page at 200 dpi. */
const PAGE_PIXELS = 4_000_000;
const PICTURE_QUALITY = 85;

const cutOut = (page: OffscreenCanvas, area: Area) => {
  const pen = createPen({
    width: Math.ceil(area.width * page.width) || 1,
    height: Math.ceil(area.height * page.height) || 1,
  });
  pen.drawImage(page, -area.left * page.width, -area.top * page.height);
  return pen.canvas;
};

const withPictures = (file: ReadFile) => {
  const open = once(() => openPages(file.source));
  const cutPictures = async (
    { number, rotation }: PageLayout,
    areas: Area[],
  ) => {
    const page = await (await open()).draw(number, PAGE_PIXELS);
    return Promise.all(
      areas.map((area) =>
        encodeImage(
          turned(cutOut(page, area), rotation),
          "jpeg",
          PICTURE_QUALITY,
        ),
      ),
    );
  };
  return { ...file, cutPictures };
};

const writers = {
  docx: async (files: ReadFile[]) =>
    (await import("@right-click/common/export/docx")).toDocx(
      files.map(withPictures),
    ),
  xlsx: async (files: ReadFile[]) =>
    (await import("@right-click/common/export/xlsx")).toXlsx(files),
};

export const writeOfficeFile = async (input: {
  format: keyof typeof writers;
  files: ReadFile[];
  write: WriteBytes;
}) => writeAll(input.write, await writers[input.format](input.files));
