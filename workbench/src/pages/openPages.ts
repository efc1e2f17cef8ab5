import type { Rotation } from "@right-click/common/page/words";

import { formatOfSource } from "../image/formatOfSource";
import { orient } from "../image/orient";
import type { PdfSource } from "../pdf/unlock";
import { imagePages } from "./imagePages";

const EXIF_ORIENTATIONS = { 90: 6, 180: 3, 270: 8 };

export const openPages = async (source: PdfSource) =>
  (await formatOfSource(source)) === "pdf"
    ? (await import("./pdfPages")).pdfPages(source)
    : imagePages(source);

export const turned = (picture: OffscreenCanvas, rotation: Rotation) =>
  rotation ? orient(picture, EXIF_ORIENTATIONS[rotation]) : picture;
