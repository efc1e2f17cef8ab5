import {
  drawObject,
  PDFDocument,
  type PDFPage,
  PDFHexString,
} from "@cantoo/pdf-lib";
import { createTextWriter } from "@right-click/common/export/pdf/invisibleText";
import type { Quad } from "@right-click/common/page/words";

import { drawRegion } from "../../image/canvas";
import { encodeImage } from "../../image/encodeImage";
import { overlap, pixelsPerPoint, scaleSize } from "../../image/geometry";
import type { Layer, Link, OfficePage } from "../types";
import { createTypesetter } from "./createTypesetter";
import { embedPictures } from "./embedPictures";
import { joinIntoLines } from "./joinIntoLines";
import { recordPicture } from "./recordPicture";
import { recordVectors } from "./recordVectors";
import { createTracedFonts } from "./tracedFonts";

const JPEG_QUALITY = 85;
/** Other kinds of address open files or run code on the reader's device. */
const WEB_ADDRESS = /^(https?|mailto|tel):/i;

/** A layer on its page. `window` is the part of its canvas that shows. */
const lay = (
  page: PDFPage,
  { place, inset = { x: 0, y: 0 }, render }: Layer,
) => {
  const scale = pixelsPerPoint(page.getSize());
  const [x, y] = [inset.x * scale, inset.y * scale];
  return {
    page,
    place,
    draw: (canvas: OffscreenCanvas) => render(canvas, scale),
    window: { x, y, width: place.width * scale, height: place.height * scale },
    /** From the canvas's pixels to points, from the page's top left. */
    toPage: ([u, v]: number[]) => [
      place.x + (u - x) / scale,
      place.y + (v - y) / scale,
    ],
    scale,
  };
};

type Laid = ReturnType<typeof lay>;

const addLink = ({ page, toPage }: Laid, { rect, target }: Link) => {
  const { context } = page.doc;
  const isAddress = typeof target === "string";
  if (isAddress && !WEB_ADDRESS.test(target)) return;
  const [left, top] = toPage([rect.x, rect.y]);
  const [right, bottom] = toPage([rect.x + rect.width, rect.y + rect.height]);
  const link = context.obj({
    Subtype: "Link",
    Rect: [left, page.getHeight() - bottom, right, page.getHeight() - top],
    Border: [0, 0, 0],
    A: isAddress
      ? {
          S: "URI",
          URI: PDFHexString.fromBytes(new TextEncoder().encode(target)),
        }
      : { S: "GoTo", D: [page.doc.getPage(target).ref, "Fit"] },
  });
  page.node.addAnnot(context.register(link));
};

/**
 * Makes a PDF of the pages. A layer goes in as text and shapes where it can,
 * and else as a picture with its words laid over it, unseen.
 */
export const printPages = async (
  pages: OfficePage[],
  onPage: (count: number) => void,
) => {
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts = createTracedFonts(document.context);
  const typeset = createTypesetter(fonts);
  const embedPicture = embedPictures(document);
  const writeText = createTextWriter(document);

  const printVectors = async ({ page, window, scale, draw, toPage }: Laid) => {
    const { canvas, finish } = recordVectors({ typeset, embedPicture, window });
    const links = await draw(canvas);
    const drawing = await finish();
    if (!drawing) return undefined;
    const { x, y, width, height } = window;
    const [left, top] = toPage([0, 0]);
    const form = document.context.flateStream(drawing.content, {
      Subtype: "Form",
      BBox: [x, y, x + width, y + height],
      Matrix: [1 / scale, 0, 0, -1 / scale, left, page.getHeight() - top],
      Resources: { ...drawing.Resources, Font: fonts.ref },
    });
    const name = page.node.newXObject("Layer", document.context.register(form));
    page.pushOperators(drawObject(name));
    return links;
  };

  const printPicture = async ({ page, place, window, draw, toPage }: Laid) => {
    const { canvas, pieces } = recordPicture();
    const links = await draw(canvas);
    const picture = drawRegion(canvas, window, scaleSize(window, 1));
    const jpeg = await encodeImage(picture, "jpeg", JPEG_QUALITY);
    const y = page.getHeight() - place.y - place.height;
    page.drawImage(await document.embedJpg(jpeg), { ...place, y });
    const shown = pieces
      .filter(({ box }) => overlap(window, box))
      .map(({ text, box }) => ({ text, box: box.map(toPage) as Quad }));
    writeText(page, page.getSize(), joinIntoLines(shown));
    return links;
  };

  // A link may lead to a later page.
  for (const { size } of pages) document.addPage([size.width, size.height]);
  for (const [index, { layers }] of pages.entries()) {
    for (const layer of layers) {
      const laid = lay(document.getPage(index), layer);
      const links = (await printVectors(laid)) ?? (await printPicture(laid));
      for (const link of links) addLink(laid, link);
    }
    onPage(index + 1);
  }
  fonts.flush();
  return document;
};
