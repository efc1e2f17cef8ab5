import {
  type Reader,
  Uint8ArrayReader,
  ZipWriter,
} from "@zip.js/zip.js/lib/zip-core.js";
import chunk from "lodash/chunk";

import {
  type ByteSource,
  CHUNK_SIZE,
  readAll,
  type ReportProgress,
  type WriteBytes,
} from "../bytes";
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

const FILES_AT_ONCE = 16;

/** Small files spend their time waiting for the drive, so they are read together. */
const readerOf = async ({ source }: ZipItem) => {
  if (!source) return undefined;
  return source.size < CHUNK_SIZE
    ? new Uint8ArrayReader(await readAll(source))
    : new SourceReader(source);
};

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

  const add = async (
    { path, modifiedAt, source }: ZipItem,
    reader?: Reader<unknown>,
  ) => {
    const lastModDate = new Date(modifiedAt ?? Date.now());
    if (!source)
      return zip.add(path, undefined, { directory: true, lastModDate });
    await zip.add(path, reader, {
      ...(!(await isWorthDeflating(source)) && AS_IT_IS),
      lastModDate,
      password,
      encryptionStrength: AES_256,
      onprogress: (read) => onProgress((done + read) / total),
    });
    done += source.size;
  };

  for (const batch of chunk(items, FILES_AT_ONCE)) {
    const readers = await Promise.all(batch.map(readerOf));
    for (const [at, item] of batch.entries()) await add(item, readers[at]);
  }
  await zip.close();
};
