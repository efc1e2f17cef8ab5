import {
  type PDFDocument,
  type PDFObject,
  PDFObjectCopier,
  PDFPage,
} from "@cantoo/pdf-lib";

import { attach, attachmentsOf } from "./attachments";
import { addBookmarks, readBookmarks } from "./bookmarks";
import { copyForm, keepFieldsOn } from "./copyForm";
import { destinationsIn, resolveLinks } from "./destinations";
import { appendTo, arrayAt, dictAt, ensureDict } from "./objects";
import { copyPageLabels } from "./pageLabels";
import { prepareTags } from "./tags";

/** Without their settings, layers that were hidden would show. */
const copyLayers = (
  source: PDFDocument,
  target: PDFDocument,
  copy: (object: PDFObject) => PDFObject,
) => {
  const from = dictAt(source.catalog, "OCProperties");
  if (!from) return;
  const layers = ensureDict(target.catalog, "OCProperties");
  appendTo(layers, "OCGs", arrayAt(from, "OCGs").map(copy));
  for (const key of ["OFF", "Order", "AS"]) {
    const items = arrayAt(dictAt(from, "D"), key).map(copy);
    appendTo(ensureDict(layers, "D"), key, items);
  }
};

/**
 * Moves pages to the end of `target` with their forms, links, bookmarks,
 * layers and tags, and, if every page goes, its attached files and page labels. Leaves
 * `source` unusable. pdf-lib's `copyPages` drops them all, and brings along, unseen, every page that
 * a link points to.
 */
export const appendPages = (
  target: PDFDocument,
  source: PDFDocument,
  pages = source.getPages(),
) => {
  const destinationOf = destinationsIn(source, pages);
  const isWhole = pages.length === source.getPageCount();
  const bookmarks = readBookmarks(source, destinationOf, isWhole);
  for (const page of pages) resolveLinks(page, destinationOf);
  keepFieldsOn(source, pages);
  const isInOrder =
    isWhole && pages.every((page, index) => page === source.getPage(index));
  const copyTags = prepareTags(source, target, pages);
  const first = target.getPageCount();
  // With the pages out of reach, the copier cannot follow a link into one.
  for (const { ref } of source.getPages()) source.context.delete(ref);

  const copier = PDFObjectCopier.for(source.context, target.context);
  for (const page of pages) {
    const [ref, node] = [copier.copy(page.ref), copier.copy(page.node)];
    target.context.assign(ref, node);
    target.addPage(PDFPage.of(node, ref, target));
  }
  addBookmarks(target, bookmarks, copier.copy);
  copyForm(source, target, copier);
  copyLayers(source, target, copier.copy);
  copyTags?.(copier.copy);
  if (isInOrder) copyPageLabels(source, target, first, copier.copy);
  for (const [key, file] of isWhole ? attachmentsOf(source) : [])
    attach(target, key, copier.copy(file));
};
