import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFNumber,
  type PDFPage,
} from "@cantoo/pdf-lib";

import { arrayAt, dictAt, isName, namesIn } from "./objects";

const [DESTINATION, LINK] = ["Dest", "Link"].map(PDFName.of);

const readNamedPlaces = ({ catalog, context }: PDFDocument) => {
  const places = new Map<string, PDFObject | undefined>();
  const add = (name: string, value: PDFObject) => {
    const place = context.lookup(value);
    places.set(
      name,
      place instanceof PDFDict ? place.lookup(PDFName.of("D")) : place,
    );
  };
  for (const [name, value] of dictAt(catalog, "Dests")?.entries() ?? [])
    add(name.decodeText(), value);
  for (const entry of namesIn(dictAt(dictAt(catalog, "Names"), "Dests")))
    add(...entry);
  return places;
};

/**
 * Gives a function that tells where in the document a link or a bookmark leads:
 * a place on one of `pages`, null for any other place, undefined for none.
 */
export const destinationsIn = (document: PDFDocument, pages: PDFPage[]) => {
  const places = readNamedPlaces(document);
  const kept = new Set<PDFObject | undefined>(pages.map(({ ref }) => ref));
  const all = document.getPages();
  return (holder: PDFDict) => {
    const action = dictAt(holder, "A");
    const isJump = action?.lookup(PDFName.of("S")) === PDFName.of("GoTo");
    const given = isJump
      ? action.lookup(PDFName.of("D"))
      : holder.lookup(DESTINATION);
    if (!given) return undefined;
    const place = isName(given) ? places.get(given.decodeText()) : given;
    if (!(place instanceof PDFArray)) return null;
    const [first, ...view] = place.asArray();
    // Some programs give the page's number in place of the page.
    const page =
      first instanceof PDFNumber ? all[first.asNumber()]?.ref : first;
    return kept.has(page) ? document.context.obj([page, ...view]) : null;
  };
};

export type DestinationOf = ReturnType<typeof destinationsIn>;

/**
 * Points a page's links straight at their places, since the names of those stay
 * behind in a copy, and removes the links that would lead nowhere.
 */
export const resolveLinks = (
  { node }: PDFPage,
  destinationOf: DestinationOf,
) => {
  const kept = arrayAt(node, "Annots").filter((ref) => {
    const link = node.context.lookup(ref);
    if (!(link instanceof PDFDict)) return false;
    const place = destinationOf(link);
    if (place) dictAt(link, "A")?.set(PDFName.of("D"), place);
    if (place && link.has(DESTINATION)) link.set(DESTINATION, place);
    return place !== null || link.lookup(PDFName.of("Subtype")) !== LINK;
  });
  node.set(PDFName.Annots, node.context.obj(kept));
};
