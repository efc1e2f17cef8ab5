import { PDFString, type PDFContext, type PDFRef } from "@cantoo/pdf-lib";

import { toHex, writeUnicodeMap } from "./unicodeMap";

/** Sizes in ems. Every glyph fills the same box, and draws nothing. */
export const GLYPH = { width: 0.5, ascent: 0.8, descent: 0.2 };

const UNITS = 1000;
const [WIDTH, TOP, BOTTOM] = [GLYPH.width, GLYPH.ascent, -GLYPH.descent].map(
  (ems) => ems * UNITS,
);
const BOUNDS = [0, BOTTOM, WIDTH, TOP];
const NAME = "InvisibleText";

const zeros = (count: number) => Array<number>(count).fill(0);
const long = (value: number) => [value >>> 16, value & 0xffff];

/**
 * The tables that PDF requires of a TrueType font, in 16-bit words. It has two
 * glyphs. The second is two lone points at the corners of its box, since some
 * viewers size a selection by the outline.
 */
const TABLES = {
  glyf: [2, ...BOUNDS, 0, 1, 0, 0x0101, 0, WIDTH, BOTTOM, UNITS, 0],
  head: [
    1,
    0,
    1,
    0,
    0,
    0,
    0x5f0f,
    0x3cf5,
    3,
    UNITS,
    ...zeros(8),
    ...BOUNDS,
    0,
    8,
    2,
    0,
    0,
    0,
  ],
  hhea: [1, 0, TOP, BOTTOM, 0, WIDTH, 0, 0, WIDTH, 1, ...zeros(7), 2],
  hmtx: [WIDTH, 0, WIDTH, 0],
  loca: [0, 0, 14, 0],
  maxp: [1, 0, 2, 2, 2, 0, 0, 1, ...zeros(8)],
};

const toBytes = (words: number[]) =>
  Uint8Array.from(words.flatMap((word) => [word >> 8, word]));

const checksum = (words: number[]) =>
  words.reduce(
    (sum, word, index) =>
      (sum + ((word & 0xffff) << (index % 2 ? 0 : 16))) >>> 0,
    0,
  );

const buildFontFile = (): Uint8Array => {
  const tables = Object.entries(TABLES);
  const header = [1, 0, tables.length, 64, 2, tables.length * 16 - 64];
  let offset = 12 + 16 * tables.length;
  const directory = tables.flatMap(([tag, words]) => {
    const name = [0, 2].map(
      (at) => (tag.charCodeAt(at) << 8) | tag.charCodeAt(at + 1),
    );
    const entry = [checksum(words), offset, words.length * 2].flatMap(long);
    offset += words.length * 2;
    return [...name, ...entry];
  });
  return toBytes([...header, ...directory, ...Object.values(TABLES).flat()]);
};

export type GlyphlessFont = {
  ref: PDFRef;
  /** The characters as a PDF string. */
  encode: (characters: string[]) => string;
  /** Records the characters that were encoded so far in the document. */
  flush: () => void;
};

/** A font for any script: each character gets a code when it is first used. */
export const addGlyphlessFont = (context: PDFContext): GlyphlessFont => {
  const codes = new Map<string, number>();
  const [unicodeMap, glyphMap] = [context.nextRef(), context.nextRef()];
  const add = (dictionary: Parameters<PDFContext["stream"]>[1] & object) =>
    context.register(context.obj(dictionary));
  const file = buildFontFile();
  const descriptor = add({
    Type: "FontDescriptor",
    FontName: NAME,
    Flags: 5,
    FontBBox: BOUNDS,
    ItalicAngle: 0,
    Ascent: TOP,
    Descent: BOTTOM,
    CapHeight: TOP,
    StemV: 80,
    FontFile2: context.register(
      context.flateStream(file, { Length1: file.length }),
    ),
  });
  const glyphs = add({
    Type: "Font",
    Subtype: "CIDFontType2",
    BaseFont: NAME,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("Identity"),
      Supplement: 0,
    },
    FontDescriptor: descriptor,
    DW: WIDTH,
    CIDToGIDMap: glyphMap,
  });
  const codeOf = (character: string) => {
    const code = codes.get(character) ?? codes.size + 1;
    codes.set(character, code);
    return toHex(code);
  };
  return {
    ref: add({
      Type: "Font",
      Subtype: "Type0",
      BaseFont: NAME,
      Encoding: "Identity-H",
      DescendantFonts: [glyphs],
      ToUnicode: unicodeMap,
    }),
    encode: (characters) => `<${characters.map(codeOf).join("")}>`,
    flush: () => {
      const blanks = toBytes([0, ...Array<number>(codes.size).fill(1)]);
      context.assign(glyphMap, context.flateStream(blanks));
      context.assign(unicodeMap, context.flateStream(writeUnicodeMap(codes)));
    },
  };
};
