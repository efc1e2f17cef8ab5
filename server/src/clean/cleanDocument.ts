import type { OcrFields } from "@right-click/common/api/ocr";
import type { CleanedPages } from "@right-click/common/export/cleanedPdf";
import type { Quad } from "@right-click/common/page/words";
import { ApiError } from "@/apiError";
import { packPage } from "@/documents/packedPage";
import { type ReadOptions, readDocument } from "@/documents/readDocument";
import type { Engine } from "@/ocr/engine";
import type { Workers } from "@/workers/pool";

/** With the `clean` field: reads a file, and gives its pages cleaned, as a PDF and as layouts. */
export const cleanIfAsked = async (
  bytes: Uint8Array,
  fields: OcrFields,
  engine: Engine,
  workers: Workers,
) => {
  const { clean, paper, corners, password, format: reply = "pdf" } = fields;
  if (!clean && (paper || corners))
    throw new ApiError("invalid_field", '"paper" and "corners" need "clean".');
  if (!clean) return undefined;
  if (reply !== "pdf")
    throw new ApiError(
      "invalid_field",
      `"clean" makes a PDF, and cannot go with format=${reply}.`,
    );

  const cleaned: CleanedPages = new Map();
  const found = new Map<number, Quad>();
  const afterPage: ReadOptions["afterPage"] = async (page) => {
    const result = await workers.run("cleanPage", {
      ...page,
      bytes,
      password,
      clean,
      paper,
      corners,
    });
    if (!result) return;
    cleaned.set(page.number, result.pages);
    found.set(page.number, result.corners);
  };
  const { format, pages } = await readDocument(
    bytes,
    { ...fields, afterPage },
    engine,
    workers,
  );
  const pdf = await workers.withPageRoom(() =>
    workers.run("writeCleanedPdf", {
      cleaned,
      others: pages.filter(({ number }) => !cleaned.has(number)),
      source: format === "PDF" ? { pdf: bytes, password } : undefined,
    }),
  );
  return {
    format,
    pdf,
    corners: pages.map(({ number }) => found.get(number) ?? null),
    pages: pages.flatMap(
      (page) =>
        cleaned
          .get(page.number)
          ?.map(({ layout }) =>
            packPage({ ...layout, failure: page.failure }),
          ) ?? page,
    ),
  };
};
