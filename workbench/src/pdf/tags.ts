import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFPage,
  PDFRef,
  PDFStream,
} from "@cantoo/pdf-lib";

import { appendTo, dictAt, ensureDict, numbersIn } from "./objects";

const [ROOT, TYPE, ROLE, PARENT] = ["StructTreeRoot", "Type", "S", "P"].map(
  PDFName.of,
);
const [KIDS, PAGE] = ["K", "Pg"].map(PDFName.of);
const PARENT_KEYS = ["StructParent", "StructParents"].map(PDFName.of);

/** Pages, annotations and drawings find their tags by a number, which must not be another document's. */
const renumber = ({ context }: PDFDocument, offset: number) => {
  for (const [, object] of context.enumerateIndirectObjects()) {
    const dict = object instanceof PDFStream ? object.dict : object;
    if (!(dict instanceof PDFDict)) continue;
    for (const key of PARENT_KEYS) {
      const number = dict.lookup(key);
      if (number instanceof PDFNumber)
        dict.set(key, PDFNumber.of(number.asNumber() + offset));
    }
  }
};

/** Deletes the tags of all other pages, which may quote them. Tells whether any is left. */
const keepTagsOn = (
  pages: Set<unknown>,
  tag: PDFDict,
  outerPage?: PDFObject,
): boolean => {
  const { context } = tag;
  const page = tag.get(PAGE) ?? outerPage;
  const listed = tag.lookup(KIDS);
  const kids = listed instanceof PDFArray ? listed.asArray() : [tag.get(KIDS)];
  if (!kids[0]) return pages.has(page);
  // So that tags which hold each other cannot loop.
  tag.delete(KIDS);
  const kept = kids.filter((kid) => {
    const inner = context.lookup(kid);
    const isKept =
      inner instanceof PDFDict
        ? keepTagsOn(pages, inner, page)
        : pages.has(page);
    if (!isKept && kid instanceof PDFRef) context.delete(kid);
    return isKept;
  });
  tag.set(KIDS, context.obj(kept));
  if (!pages.has(page)) tag.delete(PAGE);
  return kept.length > 0;
};

/**
 * Makes a document's accessibility tags one part of the target's. Call it before
 * any page is copied, and call what it gives once they all are.
 */
export const prepareTags = (
  source: PDFDocument,
  target: PDFDocument,
  pages: PDFPage[],
) => {
  const [partRef, part] = [
    source.catalog.get(ROOT),
    dictAt(source.catalog, "StructTreeRoot"),
  ];
  if (!part || !(partRef instanceof PDFRef)) return undefined;
  if (pages.length < source.getPageCount())
    keepTagsOn(new Set(pages.map(({ ref }) => ref)), part);
  const { catalog, context } = target;
  const root =
    dictAt(catalog, "StructTreeRoot") ??
    context.obj({ Type: "StructTreeRoot" });
  const rootRef = catalog.get(ROOT) ?? context.register(root);
  catalog.set(ROOT, rootRef);
  catalog.set(PDFName.of("MarkInfo"), context.obj({ Marked: true }));

  const offset = (numbersIn(dictAt(root, "ParentTree")).at(-1)?.[0] ?? -1) + 1;
  renumber(source, offset);
  const parents = numbersIn(dictAt(part, "ParentTree")).sort(
    ([a], [b]) => a - b,
  );
  const maps = ["RoleMap", "ClassMap"].map((name) => ({
    name,
    entries: dictAt(part, name)?.entries() ?? [],
  }));
  for (const key of part.keys()) if (key !== KIDS) part.delete(key);
  part.set(TYPE, PDFName.of("StructElem"));
  part.set(ROLE, PDFName.of("Part"));

  return (copy: (object: PDFObject) => PDFObject) => {
    context.lookup(copy(partRef), PDFDict).set(PARENT, rootRef);
    appendTo(root, "K", [copy(partRef)]);
    appendTo(
      ensureDict(root, "ParentTree"),
      "Nums",
      parents.flatMap(([number, tags]) => [
        PDFNumber.of(number + offset),
        copy(tags),
      ]),
    );
    for (const { name, entries } of maps)
      for (const [key, value] of entries)
        ensureDict(root, name).set(key, copy(value));
  };
};
