import { shareOf, sum } from "@right-click/common/layout/lists";
import { wordsIn } from "@right-click/common/page/runs";
import type { PageWords } from "@right-click/common/page/pageWords";
import type { Photo } from "@/clean/cleanPhoto";
import type { Format } from "@/documents/format";
import { toRaster } from "@/documents/image/imagePage";
import { withImage } from "@/documents/image/openImage";
import { imagesOf } from "@/documents/pdf/artwork";
import { withPage } from "@/documents/pdf/openPage";
import { withPdf } from "@/documents/pdf/openPdf";
import { objectsOf } from "@/documents/pdf/pageObjects";
import { render, resolutionFor } from "@/documents/pdf/render";
import { areaOf } from "@/documents/rect";
import { shrinkFactor, type Source } from "@/documents/source";

export type ReadPage = Source & {
  format: Format;
  number: number;
  words: PageWords;
};

/** A scan's pictures cover this much of its page, and no more than a stamp of its words is drawn text. */
const SCAN = { leastCover: 0.5, mostDrawnWords: 0.1 };
/** Cameras and screenshots claim no more dots per inch than this, and mean nothing by it. */
const SCREEN_DPI = 96;

const loadPdfScan = ({ number, words, ...source }: ReadPage) =>
  withPdf(source, (pdf) =>
    withPage(pdf, number - 1, (page): Photo | undefined => {
      const region = {
        left: 0,
        top: 0,
        right: page.width,
        bottom: page.height,
      };
      const images = imagesOf(page, objectsOf(page));
      const isScan =
        sum(images, ({ bounds }) => areaOf(bounds)) >
          SCAN.leastCover * areaOf(region) &&
        shareOf(
          wordsIn(words.runs),
          (word) => word.isFromTextLayer && !word.isInvisible,
        ) < SCAN.mostDrawnWords &&
        page.tickBoxes.length === 0;
      if (!isScan) return undefined;
      const resolution = resolutionFor(page, {
        region,
        images,
        hasVectors: false,
      });
      return {
        raster: render(page, region, resolution, 3).raster,
        dpi: 72 * resolution,
      };
    }),
  );

/** A page's pixels as a viewer shows them. A PDF's page that is no scan has none. */
export const loadPhoto = ({
  format,
  ...page
}: ReadPage): Promise<Photo | undefined> => {
  if (format === "PDF") return loadPdfScan({ format, ...page });
  return withImage(
    { bytes: page.bytes, format, index: page.number - 1 },
    async ({ image, isGrey, width, height }) => {
      const { density = 0 } = await image.metadata();
      const scale = shrinkFactor({ width, height });
      const raster = await toRaster(image.flatten({ background: "white" }), {
        width: Math.max(2, Math.round(width * scale)),
        height: Math.max(2, Math.round(height * scale)),
        channels: isGrey ? 1 : 3,
      });
      return {
        raster,
        dpi: density > SCREEN_DPI ? density * scale : undefined,
      };
    },
  );
};
