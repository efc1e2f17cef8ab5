import type { Rotation } from "@right-click/common/page/words";

import { type Bytes, type ByteSource, readAll } from "../bytes";
import { redraw, toDataUri } from "../image/canvas";
import { listPages } from "../image/decodeImage";
import { encodeImage } from "../image/encodeImage";
import { scaleSize, type Size } from "../image/geometry";
import { orient } from "../image/orient";
import { formatOfSource } from "../image/formatOfSource";
import { type PdfSource, unlock } from "../pdf/unlock";

type Pages = {
  pageCount: number;
  /** A page on white, in about this many pixels or fewer. */
  draw: (number: number, pixels: number) => Promise<OffscreenCanvas>;
  /** Some pages as a file of their own, or null where that cannot be done. */
  cut: (numbers: number[]) => Promise<Bytes | null>;
};

/** More than an A4 page holds at 350 dpi. */
const READING_PIXELS = 12_000_000;
const READING_QUALITY = 85;
const EXIF_ORIENTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 };

const scaleFor = ({ width, height }: Size, pixels: number) =>
  Math.sqrt(pixels / (width * height));

const openImagePages = async (source: ByteSource): Promise<Pages> => {
  const pages = await listPages(source.name, await readAll(source));
  return {
    pageCount: pages.length,
    draw: async (number, pixels) => {
      const page = await pages[number - 1]();
      return redraw(
        page,
        scaleSize(page, Math.min(1, scaleFor(page, pixels))),
        "white",
      );
    },
    cut: async () => null,
  };
};

const openPdfPages = async (source: PdfSource): Promise<Pages> => {
  const [{ openPdf }, { pageSize, renderPdfPage }] = await Promise.all([
    import("../pdf/openPdf"),
    import("../pdf/renderPdfPage"),
  ]);
  const pdf = await unlock(source, (password) => openPdf(source, password));
  const layers = [...(await pdf.getOptionalContentConfig())] as [
    string,
    { visible: boolean },
  ][];
  // A cut would show hidden layers, since it leaves their settings behind.
  const canCut = layers.every(([, { visible }]) => visible);
  return {
    pageCount: pdf.numPages,
    draw: async (number, pixels) => {
      const page = await pdf.getPage(number);
      return renderPdfPage(page, scaleFor(pageSize(page), pixels));
    },
    cut: async (numbers) => {
      if (!canCut) return null;
      const includePages = numbers.map((number) => number - 1);
      return (await pdf.extractPages([
        { document: null, includePages },
      ])) as Bytes | null;
    },
  };
};

/** Holds a PDF or an image open, to show its pages or send them to be read. */
export const openPagedFile = async ({ source }: { source: PdfSource }) => {
  const open =
    (await formatOfSource(source)) === "pdf" ? openPdfPages : openImagePages;
  const { pageCount, draw, cut } = await open(source);

  const shrink = async (
    number: number,
    maxBytes: number,
    pixels = READING_PIXELS,
  ): Promise<Bytes> => {
    const jpeg = await encodeImage(
      await draw(number, pixels),
      "jpeg",
      READING_QUALITY,
    );
    return jpeg.length <= maxBytes
      ? jpeg
      : shrink(number, maxBytes, pixels / 2);
  };

  return {
    pageCount,
    shrink,
    cut: async (numbers: number[], maxBytes: number) => {
      const part = await cut(numbers);
      return part && part.length <= maxBytes ? part : null;
    },
    show: async (number: number, pixels: number, rotation: Rotation) => {
      const page = await draw(number, pixels);
      const upright = rotation
        ? orient(page, EXIF_ORIENTATIONS[rotation])
        : page;
      const { width, height } = upright;
      return { uri: await toDataUri(upright, "image/jpeg"), width, height };
    },
  };
};
