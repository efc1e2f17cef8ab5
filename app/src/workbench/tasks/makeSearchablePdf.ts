import {
  type Picture,
  toSearchablePdf,
} from "@right-click/common/export/searchablePdf";
import type { PageLayout } from "@right-click/common/page/layout";

import { type ByteSource, readAll, writeAll, type WriteBytes } from "../bytes";
import { sniffFormat } from "../image/sniffFormat";
import { picturesOf } from "../pdf/imageAsPdf";

type Input = {
  /** One PDF, or images whose pages follow one another. */
  sources: ByteSource[];
  password?: string;
  pages: PageLayout[];
  write: WriteBytes;
};

const load = async (sources: ByteSource[], password?: string) => {
  const pictures: Picture[] = [];
  for (const source of sources) {
    const bytes = await readAll(source);
    if (sniffFormat(bytes) === "pdf") return { pdf: bytes, password };
    for await (const { picture } of picturesOf(source.name, bytes))
      pictures.push(picture);
  }
  return { pictures };
};

export const makeSearchablePdf = async ({
  sources,
  password,
  pages,
  write,
}: Input) =>
  writeAll(write, await toSearchablePdf(pages, await load(sources, password)));
