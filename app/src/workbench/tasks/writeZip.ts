import { ZipWriter } from "@zip.js/zip.js/lib/zip-core.js";

import type { ByteSource, ReportProgress, WriteBytes } from "../bytes";
import { isWorthDeflating } from "../zip/isWorthDeflating";
import { chunkedSink, SourceReader } from "../zip/zipStreams";

export type ZipItem = {
  path: string;
  modifiedAt: string | null;
  /** Null for a folder. */
  source: ByteSource | null;
};

type Input = {
  items: ZipItem[];
  password?: string;
  write: WriteBytes;
  onProgress: ReportProgress;
};

/** zip.js's name for AES-256. */
const AES_256 = 3;

/** Deflate at level 0, since readers that stream refuse a streamed "stored" entry. */
const AS_IT_IS = { compressionMethod: 8, level: 0 };

/** Streams a ZIP, in AES-256 if it has a password. */
export const writeZip = async ({
  items,
  password,
  write,
  onProgress,
}: Input) => {
  const zip = new ZipWriter(chunkedSink(write));
  const total = items.reduce((sum, { source }) => sum + (source?.size ?? 0), 0);
  let done = 0;

  for (const { path, modifiedAt, source } of items) {
    const lastModDate = new Date(modifiedAt ?? Date.now());
    if (!source) {
      await zip.add(path, undefined, { directory: true, lastModDate });
      continue;
    }
    await zip.add(path, new SourceReader(source), {
      ...(!(await isWorthDeflating(source)) && AS_IT_IS),
      lastModDate,
      password,
      encryptionStrength: AES_256,
      onprogress: (read) => onProgress((done + read) / total),
    });
    done += source.size;
  }
  await zip.close();
};
