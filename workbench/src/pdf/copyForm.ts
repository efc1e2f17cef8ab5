import {
  PDFBool,
  PDFDict,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
  type PDFObjectCopier,
  type PDFPage,
  PDFString,
} from "@cantoo/pdf-lib";

import { appendTo, arrayAt, dictAt, dictsIn, ensureDict } from "./objects";

const NAME = PDFName.of("T");
const DEFAULT_APPEARANCE = PDFName.of("DA");
const NEEDS_DRAWING = PDFName.of("NeedAppearances");

/** Cuts the form down to the fields on some pages, so no other value leaks. */
export const keepFieldsOn = (source: PDFDocument, pages: PDFPage[]) => {
  const shown = new Set(pages.flatMap(({ node }) => dictsIn(node, "Annots")));
  const prune = (holder: PDFDict | undefined, key: string): boolean => {
    const kept = arrayAt(holder, key).filter((ref) => {
      const field = source.context.lookup(ref);
      if (!(field instanceof PDFDict)) return false;
      return shown.has(field) || prune(field, "Kids");
    });
    holder?.set(PDFName.of(key), source.context.obj(kept));
    return kept.length > 0;
  };
  prune(dictAt(source.catalog, "AcroForm"), "Fields");
};

const nameOf = (field: PDFDict) => {
  const name = field.lookup(NAME);
  const isText = name instanceof PDFString || name instanceof PDFHexString;
  return isText ? name.decodeText() : undefined;
};

/** Fields of one name share one value, so a second form's must differ. */
const renameIfTaken = (field: PDFDict, taken: Set<string | undefined>) => {
  const name = nameOf(field);
  if (!name || !taken.has(name)) return;
  let number = 2;
  while (taken.has(`${name}-${number}`)) number++;
  field.set(NAME, PDFHexString.fromText(`${name}-${number}`));
};

/** Adds the source's fields, which are still fillable, to the target's form. */
export const copyForm = (
  source: PDFDocument,
  target: PDFDocument,
  copier: PDFObjectCopier,
) => {
  const from = dictAt(source.catalog, "AcroForm");
  const fields = arrayAt(from, "Fields").map<PDFObject>(copier.copy);
  if (!from || fields.length === 0) return;

  const form = ensureDict(target.catalog, "AcroForm");
  const taken = new Set(dictsIn(form, "Fields").map(nameOf));
  const appearance = from.lookup(DEFAULT_APPEARANCE);
  for (const ref of fields) {
    const field = target.context.lookup(ref, PDFDict);
    renameIfTaken(field, taken);
    if (appearance && !field.has(DEFAULT_APPEARANCE)) {
      field.set(DEFAULT_APPEARANCE, appearance);
    }
  }
  appendTo(form, "Fields", fields);

  if (from.lookup(NEEDS_DRAWING) === PDFBool.True) {
    form.set(NEEDS_DRAWING, PDFBool.True);
  }
  const fonts = ensureDict(ensureDict(form, "DR"), "Font");
  const sourceFonts = dictAt(dictAt(from, "DR"), "Font");
  for (const [name, font] of sourceFonts?.entries() ?? []) {
    if (!fonts.has(name)) fonts.set(name, copier.copy(font));
  }
};
