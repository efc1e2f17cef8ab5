import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFString,
} from "@cantoo/pdf-lib";

type Holder = PDFDict | undefined;

// Real files hold nulls and wrong types, on which pdf-lib's own look-ups throw.

export const dictAt = (holder: Holder, key: string) => {
  const value = holder?.lookup(PDFName.of(key));
  return value instanceof PDFDict ? value : undefined;
};

export const arrayAt = (holder: Holder, key: string) => {
  const value = holder?.lookup(PDFName.of(key));
  return value instanceof PDFArray ? value.asArray() : [];
};

export const dictsIn = (holder: Holder, key: string) =>
  arrayAt(holder, key)
    .map((item) => holder?.context.lookup(item))
    .filter((item) => item instanceof PDFDict);

export const ensureDict = (holder: PDFDict, key: string) => {
  const dict = dictAt(holder, key) ?? holder.context.obj({});
  holder.set(PDFName.of(key), dict);
  return dict;
};

export const appendTo = (holder: PDFDict, key: string, items: PDFObject[]) =>
  holder.set(
    PDFName.of(key),
    holder.context.obj([...arrayAt(holder, key), ...items]),
  );

export const isName = (value?: PDFObject) =>
  value instanceof PDFName ||
  value instanceof PDFString ||
  value instanceof PDFHexString;

const entriesIn = (tree: Holder, key: "Names" | "Nums") => {
  const entries: [PDFObject | undefined, PDFObject][] = [];
  const nodes = new Set([tree]);
  for (const node of nodes) {
    const pairs = arrayAt(node, key);
    for (let at = 0; at + 1 < pairs.length; at += 2)
      entries.push([node?.context.lookup(pairs[at]), pairs[at + 1]]);
    for (const kid of dictsIn(node, "Kids")) nodes.add(kid);
  }
  return entries;
};

/** The entries of a name tree. */
export const namesIn = (tree: Holder) =>
  entriesIn(tree, "Names").flatMap(([name, value]) =>
    isName(name) ? [[name.decodeText(), value] as const] : [],
  );

/** The entries of a number tree. */
export const numbersIn = (tree: Holder) =>
  entriesIn(tree, "Nums").flatMap(([number, value]) =>
    number instanceof PDFNumber ? [[number.asNumber(), value] as const] : [],
  );
