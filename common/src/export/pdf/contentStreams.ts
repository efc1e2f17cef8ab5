import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFName,
  type PDFObject,
  type PDFPage,
  type PDFRawStream,
} from "@cantoo/pdf-lib";

/** References to the streams that draw the page, which may be one or a list. */
export const contentsOf = ({ node }: PDFPage): PDFObject[] => {
  const entry = node.get(PDFName.Contents);
  const contents = node.context.lookup(entry);
  if (contents instanceof PDFArray) return contents.asArray();
  return entry && contents ? [entry] : [];
};

/** A damaged stream, which viewers draw as far as they can, is left alone. */
export const readContent = (stream: PDFRawStream): string => {
  try {
    return arrayAsString(decodePDFRawStream(stream).decode());
  } catch {
    return "";
  }
};

/** A copy of a stream that draws `content` instead. */
export const withContent = (stream: PDFRawStream, content: string) => {
  const copy = stream.dict.context.flateStream(content);
  for (const [key, value] of stream.dict.entries()) {
    if (!["/Filter", "/DecodeParms"].includes(key.asString()))
      copy.dict.set(key, value);
  }
  return copy;
};
