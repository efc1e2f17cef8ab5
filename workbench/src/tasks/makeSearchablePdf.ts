import {
  type Picture,
  type SearchableOptions,
  toSearchablePdf,
} from "@right-click/common/export/searchablePdf";
import type { PageLayout } from "@right-click/common/page/layout";

import { type ByteSource, readAll, writeAll, type WriteBytes } from "../bytes";
import { sniffFormat } from "../image/sniffFormat";
import { picturesOf } from "../pdf/imageAsPdf";

type Input = SearchableOptions & {
  /** One PDF, or images whose pages follow one another. */
  sources: ByteSource[];
  password?: string;
  pages: PageLayout[];
  write: WriteBytes;
};

export const makePdf = async ({
  sources,
  password,
  pages,
  isUpright,
}: Omit<Input, "write">) => {
  const pictures: Picture[] = [];
  const sized: PageLayout[] = [];
  for (const source of sources) {
    const bytes = await readAll(source);
    if (sniffFormat(bytes) === "pdf")
      return toSearchablePdf(pages, { pdf: bytes, password }, { isUpright });
    for await (const { picture, size } of picturesOf(source.name, bytes)) {
      const page = pages[pictures.length];
      // A page that was not read has no size of its own, but must not be lost.
      sized.push(
        page.width ? page : { ...page, width: size.width, height: size.height },
      );
      pictures.push(picture);
    }
  }
  return toSearchablePdf(sized, { pictures }, { isUpright });
};

export const makeSearchablePdf = async (input: Input) =>
  writeAll(input.write, await makePdf(input));
