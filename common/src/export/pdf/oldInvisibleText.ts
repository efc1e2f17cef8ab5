import {
  PDFDict,
  PDFName,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
  type PDFPage,
} from "@cantoo/pdf-lib";

import { contentsOf, readContent, withContent } from "./contentStreams";

type Range = [start: number, end: number];
type Token = { text: string; range: Range };

const INVISIBLE = 3;
const TOKEN = /%[^\r\n]*|<<|<[^>]*>|\(|\/?[^\s\0()<>[\]{}/%]+/g;
const OPERATOR = /^(?:[A-Za-z][\w*]{0,2}|['"])$/;
const SHOWS_TEXT = new Set(["Tj", "TJ", "'", '"']);
const MOVES_PEN = new Set(["Td", "TD", "Tm", "T*", "ET", "'", '"']);

const endOfString = (content: string, start: number) => {
  let at = start;
  for (let depth = 1; depth && at < content.length; at++) {
    if (content[at] === "\\") at++;
    else if (content[at] === "(") depth++;
    else if (content[at] === ")") depth--;
  }
  return at;
};

const endOfInlineImage = (content: string, start: number) => {
  const end = /\sEI(?=\s|$)/g;
  end.lastIndex = start;
  return end.test(content) ? end.lastIndex : content.length;
};

const forEachOperation = (
  content: string,
  visit: (operator: string, operands: Token[]) => void,
) => {
  const pattern = new RegExp(TOKEN);
  let operands: Token[] = [];
  for (let match; (match = pattern.exec(content));) {
    const [text] = match;
    if (text === "(")
      pattern.lastIndex = endOfString(content, pattern.lastIndex);
    if (text === "ID")
      pattern.lastIndex = endOfInlineImage(content, pattern.lastIndex);
    if (OPERATOR.test(text)) {
      visit(text, operands);
      operands = [];
    } else if (text[0] !== "%") {
      operands.push({ text, range: [match.index, pattern.lastIndex] });
    }
  }
};

const emptyStrings = (
  stream: PDFRawStream,
  content: string,
  ranges: Range[],
) => {
  const kept = ranges.map(([start], index) =>
    content.slice(ranges[index - 1]?.[1], start),
  );
  const rest = content.slice(ranges[ranges.length - 1][1]);
  return withContent(stream, [...kept, rest].join("()"));
};

type Walk = { context: PDFContext; seen: Set<PDFObject> };

/** `modes` is the stack of text rendering modes that `q` and `Q` work on. */
const clean = (
  walk: Walk,
  ref: PDFObject | undefined,
  resources: PDFDict | undefined,
  modes: number[],
) => {
  const stream = walk.context.lookup(ref);
  if (!(ref instanceof PDFRef && stream instanceof PDFRawStream)) return;
  if (stream.dict.lookup(PDFName.of("Subtype")) === PDFName.of("Image")) return;
  if (walk.seen.has(ref)) return;
  const inner = { ...walk, seen: new Set([...walk.seen, ref]) };
  const own = stream.dict.lookupMaybe(PDFName.Resources, PDFDict) ?? resources;
  const content = readContent(stream);
  const doomed: Range[] = [];
  // Text moves the pen, so it stays when visible text carries on from its end.
  let sinceMove: Range[] = [];
  forEachOperation(content, (operator, operands) => {
    const last = operands.at(-1)?.text ?? "";
    if (MOVES_PEN.has(operator)) doomed.push(...sinceMove.splice(0));
    if (operator === "q") modes.unshift(modes[0]);
    else if (operator === "Q" && modes.length > 1) modes.shift();
    else if (operator === "Tr") modes[0] = Number(last);
    else if (operator === "Do") {
      const forms = own?.lookupMaybe(PDFName.XObject, PDFDict);
      clean(inner, forms?.get(PDFName.of(last.slice(1))), own, [modes[0]]);
    } else if (SHOWS_TEXT.has(operator)) {
      const strings = operands.filter(({ text }) => /^[(<]/.test(text));
      if (modes[0] === INVISIBLE)
        sinceMove.push(...strings.map(({ range }) => range));
      else sinceMove = [];
    }
  });
  if (doomed.length)
    walk.context.assign(ref, emptyStrings(stream, content, doomed));
};

/** Empties the text that the page holds but does not draw, in its forms too. */
export const removeInvisibleText = (page: PDFPage): void => {
  const walk: Walk = { context: page.doc.context, seen: new Set() };
  const modes = [0];
  for (const ref of contentsOf(page)) {
    clean(walk, ref, page.node.Resources(), modes);
  }
};
