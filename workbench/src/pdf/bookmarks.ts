import {
  type PDFDict,
  type PDFDocument,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRef,
} from "@cantoo/pdf-lib";

import type { DestinationOf } from "./destinations";
import { dictAt } from "./objects";

/** `look` holds its title, style and target, and nothing of the tree. */
type Bookmark = { look: PDFDict; children: Bookmark[] };

const [OUTLINES, COUNT, FIRST, LAST, NEXT, PREVIOUS, PARENT] = [
  "Outlines",
  "Count",
  "First",
  "Last",
  "Next",
  "Prev",
  "Parent",
].map(PDFName.of);

/**
 * The bookmarks of the pages that are kept, under their headings. Those that
 * lead to no page, such as to a web site, stay only with a whole document.
 */
export const readBookmarks = (
  { catalog, context }: PDFDocument,
  destinationOf: DestinationOf,
  isWhole: boolean,
) => {
  const seen = new Set<PDFDict>();
  const childrenOf = (parent?: PDFDict) => {
    const bookmarks: Bookmark[] = [];
    let item = dictAt(parent, "First");
    for (; item && !seen.has(item); item = dictAt(item, "Next")) {
      seen.add(item);
      const [Dest, children] = [destinationOf(item), childrenOf(item)];
      if (!Dest && children.length === 0 && !isWhole) continue;
      const [Title, C, F, A] = ["Title", "C", "F", "A"].map((key) =>
        item?.get(PDFName.of(key)),
      );
      const target = Dest === undefined ? { A } : { Dest: Dest ?? undefined };
      bookmarks.push({
        look: context.obj({ Title, C, F, ...target }),
        children,
      });
    }
    return bookmarks;
  };
  return childrenOf(dictAt(catalog, "Outlines"));
};

/** Adds bookmarks after those that `target` has, with their headings closed. */
export const addBookmarks = (
  { catalog, context }: PDFDocument,
  bookmarks: Bookmark[],
  copy: (look: PDFDict) => PDFDict,
) => {
  const dictOf = (ref: PDFObject) => context.lookup(ref) as PDFDict;
  const addUnder = (
    parentRef: PDFRef,
    items: Bookmark[],
    countStep: number,
  ) => {
    const parent = dictOf(parentRef);
    for (const { look, children } of items) {
      const item = copy(look);
      const [ref, previous] = [context.register(item), parent.get(LAST)];
      item.set(PARENT, parentRef);
      if (previous) item.set(PREVIOUS, previous);
      (previous ? dictOf(previous) : parent).set(previous ? NEXT : FIRST, ref);
      parent.set(LAST, ref);
      const count = parent.lookupMaybe(COUNT, PDFNumber)?.asNumber() ?? 0;
      parent.set(COUNT, PDFNumber.of(count + countStep));
      addUnder(ref, children, -1);
    }
  };
  if (bookmarks.length === 0) return;
  if (!catalog.has(OUTLINES)) {
    catalog.set(OUTLINES, context.register(context.obj({ Type: "Outlines" })));
  }
  addUnder(catalog.get(OUTLINES) as PDFRef, bookmarks, 1);
};
