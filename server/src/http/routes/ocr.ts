import { Readable } from "node:stream";
import {
  type OcrFields,
  ocrFieldsSchema,
  type OcrFormat,
  type OcrReply,
} from "@right-click/common/api/ocr";
import { cleanIfAsked } from "@/clean/cleanDocument";
import { asBuffer } from "@/documents/format";
import { type PackedPage, unpackPage } from "@/documents/packedPage";
import { readDocument } from "@/documents/readDocument";
import type { UploadRoute } from "@/http/uploadRoute";
import type { Engine } from "@/ocr/engine";
import { makeSearchable } from "@/searchable/makeSearchable";

const extensions: Partial<Record<OcrFormat, string>> = {
  text: "txt",
  markdown: "md",
};

const unreadAmong = (pages: PackedPage[]) =>
  pages.flatMap(({ number, failure }) =>
    failure ? { number, ...failure } : [],
  );

const toReply = (text: string, pages: PackedPage[]): OcrReply => {
  const unreadPages = unreadAmong(pages);
  return {
    text,
    pages: pages.length,
    ...(unreadPages.length > 0 && { unreadPages }),
  };
};

/** A page at a time: a long document's layout would not fit in memory as one text. */
const replyWithLayout = function* (reply: OcrReply, pages: PackedPage[]) {
  yield `${JSON.stringify(reply).slice(0, -1)},"layout":[`;
  for (const [index, page] of pages.entries())
    yield (index > 0 ? "," : "") + JSON.stringify(unpackPage(page));
  yield "]}";
};

export const ocrRoute = (engine: Engine): UploadRoute<OcrFields> => ({
  fieldsSchema: ocrFieldsSchema,
  reply: async ({ file: bytes, fields, workers }, response) => {
    const { format, layout, password } = fields;
    const cleaned = await cleanIfAsked(bytes, fields, engine, workers);
    const document =
      cleaned ?? (await readDocument(bytes, fields, engine, workers));
    const { pages } = document;
    const write = (format: "text" | "markdown" | "csv") =>
      workers.run("writeText", { pages, format });
    if (!format) {
      const reply = {
        ...toReply(await write("text"), pages),
        cleaned: cleaned && {
          pdf: asBuffer(cleaned.pdf).toString("base64"),
          corners: cleaned.corners,
        },
      };
      if (!layout) return response.json(reply);
      return Readable.from(replyWithLayout(reply, pages)).pipe(
        response.type("json"),
      );
    }

    const source = { bytes, password };
    const file = await {
      text: () => write("text"),
      markdown: () => write("markdown"),
      csv: () => write("csv"),
      docx: () =>
        workers.withPageRoom(() =>
          workers.run("writeDocx", { ...source, ...document }),
        ),
      xlsx: () => workers.run("writeXlsx", pages),
      pdf: () => cleaned?.pdf ?? makeSearchable(source, document, workers),
    }[format]();
    const unread = unreadAmong(pages).map(({ number }) => number);
    if (unread.length > 0) response.set("Unread-Pages", unread.join(","));
    return response
      .attachment(`ocr.${extensions[format] ?? format}`)
      .send(file);
  },
});
