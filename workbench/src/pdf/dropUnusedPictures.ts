import {
  arrayAsString,
  decodePDFRawStream,
  PDFName,
  type PDFPage,
  PDFRawStream,
} from "@cantoo/pdf-lib";

import { arrayAt, dictAt } from "./objects";

const DRAWN_NAME = /\/([^\s/()<>[\]{}%]+)\s+Do\b/g;

/** Undefined where the content is in a form that cannot be read here. */
const namesDrawnOn = ({ node }: PDFPage) => {
  const streams = [node.get(PDFName.Contents), ...arrayAt(node, "Contents")]
    .map((ref) => node.context.lookup(ref))
    .filter((stream) => stream instanceof PDFRawStream);
  try {
    const content = streams.map((stream) =>
      arrayAsString(decodePDFRawStream(stream).decode()),
    );
    const uses = content.join("\n").matchAll(DRAWN_NAME);
    return new Set(Array.from(uses, ([, name]) => PDFName.of(name)));
  } catch {
    return undefined;
  }
};

/**
 * Many programs give every page the pictures of the whole document, which an
 * extracted page would otherwise carry along unseen.
 */
export const dropUnusedPictures = (page: PDFPage) => {
  const resources = page.node.Resources()?.clone();
  const pictures = dictAt(resources, "XObject")?.clone();
  const drawn = namesDrawnOn(page);
  if (!resources || !pictures || !drawn) return;

  // A drawing with no resources of its own may use any of the page's.
  const borrowsResources = (name: PDFName) => {
    const picture = pictures.lookup(name);
    return (
      picture instanceof PDFRawStream &&
      picture.dict.lookup(PDFName.of("Subtype")) === PDFName.of("Form") &&
      !picture.dict.has(PDFName.Resources)
    );
  };
  if ([...drawn].some(borrowsResources)) return;

  for (const name of pictures.keys()) {
    if (!drawn.has(name)) pictures.delete(name);
  }
  resources.set(PDFName.XObject, pictures);
  page.node.set(PDFName.Resources, resources);
};
