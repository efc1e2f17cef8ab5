import type { ImageFormat } from "@/documents/format";
import type { ReadDocument } from "@/documents/readDocument";
import type { Source } from "@/documents/source";
import type { Workers } from "@/workers/pool";

/** The source as a PDF, with the words that were read laid invisibly over it. */
export const makeSearchable = async (
  { bytes, password }: Source,
  { format, pages }: ReadDocument,
  { run, withPageRoom }: Workers,
) => {
  const encodePages = (format: ImageFormat) =>
    Promise.all(
      pages.map(({ number }) =>
        withPageRoom(() =>
          run("encodePicture", { bytes, format, index: number - 1 }),
        ),
      ),
    );
  const source =
    format === "PDF"
      ? { pdf: bytes, password }
      : { pictures: await encodePages(format) };
  return withPageRoom(() => run("writeSearchablePdf", { pages, source }));
};
