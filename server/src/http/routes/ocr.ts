import {
  type OcrFields,
  ocrFieldsSchema,
  type OcrReply,
} from "@right-click/common/api/ocr";
import { toMarkdown } from "@right-click/common/export/markdown";
import { toCsv } from "@right-click/common/export/spreadsheet";
import { toText } from "@right-click/common/export/text";
import type { PageLayout } from "@right-click/common/page/layout";
import { readDocument } from "@/documents/readDocument";
import type { UploadRoute } from "@/http/uploadRoute";
import type { Engine } from "@/ocr/engine";
import { makeSearchable } from "@/searchable/makeSearchable";

const textExporters = { text: toText, markdown: toMarkdown, csv: toCsv };
const extensions = { text: "txt", markdown: "md", csv: "csv", pdf: "pdf" };

const unreadAmong = (pages: PageLayout[]) =>
  pages.flatMap(({ number, failure }) =>
    failure ? { number, ...failure } : [],
  );

const toReply = (pages: PageLayout[], hasLayout = false): OcrReply => {
  const unreadPages = unreadAmong(pages);
  return {
    text: toText(pages),
    pages: pages.length,
    ...(unreadPages.length > 0 && { unreadPages }),
    ...(hasLayout && { layout: pages }),
  };
};

export const ocrRoute = (engine: Engine): UploadRoute<OcrFields> => ({
  fieldsSchema: ocrFieldsSchema,
  reply: async ({ file: bytes, fields, workers }, response) => {
    const document = await readDocument(bytes, fields, engine, workers);
    const { format, layout, password } = fields;
    if (!format) return response.json(toReply(document.pages, layout));

    const file =
      format === "pdf"
        ? await makeSearchable({ bytes, password }, document, workers)
        : textExporters[format](document.pages);
    const unread = unreadAmong(document.pages).map(({ number }) => number);
    if (unread.length > 0) response.set("Unread-Pages", unread.join(","));
    return response.attachment(`ocr.${extensions[format]}`).send(file);
  },
});
