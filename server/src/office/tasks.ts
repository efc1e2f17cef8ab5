import type { Area } from "@right-click/common/export/docx";
import { toMarkdown } from "@right-click/common/export/markdown";
import { toCsv } from "@right-click/common/export/spreadsheet";
import { toText } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import sharp from "sharp";
import { ApiError } from "@/apiError";
import { toRaster } from "@/documents/image/imagePage";
import { withImage } from "@/documents/image/openImage";
import { type PackedPage, unpackPage } from "@/documents/packedPage";
import { withPage } from "@/documents/pdf/openPage";
import { withPdf } from "@/documents/pdf/openPdf";
import { render } from "@/documents/pdf/render";
import type { ReadDocument } from "@/documents/readDocument";
import type { Size, Source } from "@/documents/source";

type Input = Source & ReadDocument;

/** An A4 page at 200 dpi. */
const PAGE_PIXELS = 4_000_000;

/** Word's library holds about 8 kB for each paragraph and each cell. */
const MAX_WORD_PARTS = 50_000;

const scaleFor = ({ width, height }: Size) =>
  Math.sqrt(PAGE_PIXELS / (width * height));

const drawPage = ({ format, ...source }: Input, index: number) =>
  format === "PDF"
    ? withPdf(source, (pdf) =>
        withPage(pdf, index, (page) => {
          const whole = {
            left: 0,
            top: 0,
            right: page.width,
            bottom: page.height,
          };
          return render(page, whole, scaleFor(page), 3).raster;
        }),
      )
    : withImage({ ...source, format, index }, ({ image, width, height }) => {
        const scale = Math.min(1, scaleFor({ width, height }));
        return toRaster(image.flatten({ background: "white" }), {
          width: Math.ceil(width * scale),
          height: Math.ceil(height * scale),
          channels: 3,
        });
      });

const cutPictures = async (input: Input, page: PageLayout, areas: Area[]) => {
  const { data, ...raw } = await drawPage(input, page.number - 1);
  const cut = ({ left, top, width, height }: Area) =>
    sharp(data, { raw })
      .extract({
        left: Math.min(raw.width - 1, Math.floor(left * raw.width)),
        top: Math.min(raw.height - 1, Math.floor(top * raw.height)),
        width: Math.floor(width * raw.width) || 1,
        height: Math.floor(height * raw.height) || 1,
      })
      .rotate(page.rotation)
      .jpeg({ quality: 85 })
      .toBuffer();
  return Promise.all(areas.map(cut));
};

// Few requests need the two libraries, so a thread loads them only then.
const writeDocx = async (input: Input) => {
  const pages = input.pages.map(unpackPage);
  const parts = pages
    .flatMap(({ blocks }) => blocks)
    .flatMap((block): unknown[] =>
      block.type === "table" ? block.rows.flat() : [block],
    );
  if (parts.length > MAX_WORD_PARTS)
    throw new ApiError(
      "too_many_pages",
      `A Word file holds at most ${MAX_WORD_PARTS} paragraphs and cells. Ask for fewer pages, or for xlsx.`,
    );
  const { toDocx } = await import("@right-click/common/export/docx");
  return toDocx([
    { pages, cutPictures: (...cut) => cutPictures(input, ...cut) },
  ]);
};

const writeXlsx = async (pages: PackedPage[]) => {
  const { toXlsx } = await import("@right-click/common/export/xlsx");
  return toXlsx([{ pages: pages.map(unpackPage) }]);
};

const textWriters = { text: toText, markdown: toMarkdown, csv: toCsv };

const writeText = (input: {
  pages: PackedPage[];
  format: keyof typeof textWriters;
}) => textWriters[input.format](input.pages.map(unpackPage));

export const officeTasks = { writeText, writeDocx, writeXlsx };
