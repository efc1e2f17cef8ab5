import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFString,
} from "pdf-lib";

import { arrayAt, dictAt, dictsIn } from "./objects";

const isName = (value?: PDFObject) =>
  value instanceof PDFName ||
  value instanceof PDFString ||
  value instanceof PDFHexString;

const readNamedPlaces = ({ catalog, context }: PDFDocument) => {
  const places = new Map<string, PDFObject | undefined>();
  const add = (name?: PDFObject, value?: PDFObject) => {
    const place = context.lookup(value);
    if (!isName(name)) return;
    places.set(
      name.decodeText(),
      place instanceof PDFDict ? place.lookup(PDFName.of("D")) : place,
    );
  };
  for (const entry of dictAt(catalog, "Dests")?.entries() ?? []) add(...entry);
  const nodes = new Set([dictAt(dictAt(catalog, "Names"), "Dests")]);
  for (const node of nodes) {
    const pairs = arrayAt(node, "Names");
    for (let at = 0; at < pairs.length; at += 2) {
      add(context.lookup(pairs[at]), pairs[at + 1]);
    }
    for (const kid of dictsIn(node, "Kids")) nodes.add(kid);
  }
  return places;
};

/** Points links straight at their pages: the names stay behind in a copy. */
export const resolveLinks = (document: PDFDocument) => {
  const places = readNamedPlaces(document);
  const resolve = (holder: PDFDict | undefined, key: PDFName) => {
    const name = holder?.lookup(key);
    const place = isName(name) && places.get(name.decodeText());
    if (place instanceof PDFArray) holder?.set(key, place);
  };
  for (const { node } of document.getPages()) {
    for (const link of dictsIn(node, "Annots")) {
      resolve(link, PDFName.of("Dest"));
      const action = dictAt(link, "A");
      const isJump = action?.lookup(PDFName.of("S")) === PDFName.of("GoTo");
      if (isJump) resolve(action, PDFName.of("D"));
    }
  }
};
