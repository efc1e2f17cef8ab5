import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
  type PDFPage,
  type PDFRef,
} from "@cantoo/pdf-lib";

import { contentsOf, readContent, withContent } from "./contentStreams";
import { writeBlankUnicodeMap } from "./unicodeMap";

const STANDARD_FONT = /^\/(Helvetica|Arial|Times|Courier|Symbol|ZapfDingbats)/;
const FONT_FILES = ["FontFile", "FontFile2", "FontFile3"].map(PDFName.of);
const SPELLING_KEY = "/ActualText";

const entry = (dict: PDFDict, key: string) => dict.lookup(PDFName.of(key));

const asDict = (object?: PDFObject) =>
  object instanceof PDFDict ? object : undefined;

const isOfType = (dict: PDFDict, subtype: string) =>
  entry(dict, "Subtype") === PDFName.of(subtype);

/** Viewers draw a font that the file lacks by what it spells, unless they know it. */
const looksTheSameMuted = (font: PDFDict) => {
  const descendants = entry(font, "DescendantFonts");
  const face =
    descendants instanceof PDFArray ? asDict(descendants.lookup(0)) : font;
  const descriptor = face && asDict(entry(face, "FontDescriptor"));
  const isEmbedded = FONT_FILES.some((key) => descriptor?.has(key));
  if (isOfType(font, "Type0"))
    return isEmbedded && entry(font, "Encoding") === PDFName.of("Identity-H");
  return (
    isEmbedded ||
    isOfType(font, "Type3") ||
    STANDARD_FONT.test(String(entry(font, "BaseFont")))
  );
};

/** The fonts that these resources hold, in their forms too. */
const fontsIn = (resources?: PDFDict, seen = new Set<PDFDict>()): PDFDict[] => {
  if (!resources || seen.has(resources)) return [];
  seen.add(resources);
  const all = (key: string) =>
    (asDict(entry(resources, key))?.values() ?? []).map((ref) =>
      resources.context.lookup(ref),
    );
  return [
    ...all("Font").filter((font) => font instanceof PDFDict),
    ...all("XObject")
      .filter((form) => form instanceof PDFRawStream)
      .flatMap(({ dict }) => fontsIn(asDict(entry(dict, "Resources")), seen)),
  ];
};

/**
 * Makes a function after which a page's drawn text looks the same but spells
 * only spaces. It works on copies, since other pages share fonts and forms. It
 * returns false, and changes nothing, if the page might look different.
 */
export const createTextMuter = (context: PDFContext) => {
  const blankMaps: (PDFRef | undefined)[] = [];
  const copies = new Map<PDFObject, PDFRef>();

  const muteFont = (font: PDFDict) => {
    const bytes = isOfType(font, "Type0") ? 2 : 1;
    const copy = font.clone();
    copy.set(
      PDFName.of("ToUnicode"),
      (blankMaps[bytes] ??= context.register(
        context.flateStream(writeBlankUnicodeMap(bytes)),
      )),
    );
    return copy;
  };

  const muteStream = (stream: PDFRawStream) => {
    const content = readContent(stream);
    const resources = asDict(entry(stream.dict, "Resources"));
    if (!resources && !content.includes(SPELLING_KEY)) return stream;
    const copy = content.includes(SPELLING_KEY)
      ? withContent(stream, content.replaceAll(SPELLING_KEY, "/FormerText"))
      : stream.clone();
    if (resources) copy.dict.set(PDFName.Resources, muteResources(resources));
    return copy;
  };

  const mute = (ref: PDFObject): PDFObject => {
    const object = context.lookup(ref);
    const isDrawing =
      object instanceof PDFRawStream && !isOfType(object.dict, "Image");
    if (!isDrawing && !(object instanceof PDFDict)) return ref;
    const known = copies.get(object);
    if (known) return known;
    const copy = context.nextRef();
    copies.set(object, copy);
    const muted =
      object instanceof PDFDict ? muteFont(object) : muteStream(object);
    if (muted !== object) context.assign(copy, muted);
    else copies.delete(object);
    return muted === object ? ref : copy;
  };

  const muteResources = (resources: PDFDict) => {
    const copy = resources.clone();
    for (const kind of [PDFName.Font, PDFName.XObject]) {
      const named = asDict(resources.lookup(kind))?.clone();
      if (!named) continue;
      for (const [name, ref] of named.entries()) named.set(name, mute(ref));
      copy.set(kind, named);
    }
    return copy;
  };

  return (page: PDFPage) => {
    const resources = page.node.Resources();
    if (!resources || !fontsIn(resources).every(looksTheSameMuted))
      return false;
    page.node.set(PDFName.Resources, muteResources(resources));
    page.node.set(PDFName.Contents, context.obj(contentsOf(page).map(mute)));
    return true;
  };
};
