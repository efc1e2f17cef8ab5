import { type PDFDocument, PDFNumber, type PDFObject } from "@cantoo/pdf-lib";

import { appendTo, dictAt, ensureDict, numbersIn } from "./objects";

/** Keeps numbering such as "i, ii, 1" for a document that starts at page index `first`. Other pages show their place. */
export const copyPageLabels = (
  source: PDFDocument,
  target: PDFDocument,
  first: number,
  copy: (object: PDFObject) => PDFObject,
) => {
  const labels = numbersIn(dictAt(source.catalog, "PageLabels"));
  const hasLabels = dictAt(target.catalog, "PageLabels") !== undefined;
  if (labels.length === 0 && !hasLabels) return;
  const add = (index: number, label: PDFObject) =>
    appendTo(ensureDict(target.catalog, "PageLabels"), "Nums", [
      PDFNumber.of(index),
      label,
    ]);
  const byPlace = (index: number) =>
    add(index, target.context.obj({ S: "D", St: index + 1 }));

  if (!hasLabels && first > 0) byPlace(0);
  if (labels.length === 0) byPlace(first);
  for (const [index, label] of labels) add(first + index, copy(label));
};
