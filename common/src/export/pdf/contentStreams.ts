import {
  PDFArray,
  PDFName,
  type PDFObject,
  type PDFPage,
} from "@cantoo/pdf-lib";

/** References to the streams that draw the page, which may be one or a list. */
export const contentsOf = ({ node }: PDFPage): PDFObject[] => {
  const entry = node.get(PDFName.Contents);
  const contents = node.context.lookup(entry);
  if (contents instanceof PDFArray) return contents.asArray();
  return entry && contents ? [entry] : [];
};
