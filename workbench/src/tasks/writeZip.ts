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
const DEFLATE = 8;

const FILES_AT_ONCE = 64;

/** Setting a codec up costs more than it saves on a file shorter than this. */
const TINY_BYTES = 256;

const methodFor = async (source: ByteSource, isEncrypted: boolean) => {
  if (source.size < TINY_BYTES) return { level: 0, dataDescriptor: false };
  if (await isWorthDeflating(source)) return {};
  // Readers that stream refuse a streamed "stored" entry, but they read no AES either.
  return isEncrypted ? { level: 0 } : { level: 0, compressionMethod: DEFLATE };
};

/** Small files spend their time waiting for the drive, so they are read together. */
const readerOf = async ({ source }: ZipItem) => {
  if (!source) return undefined;
  return source.size < CHUNK_SIZE / 4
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
      ...(await methodFor(source, password !== undefined)),
      lastModDate,
      password,
      encryptionStrength: AES_256,
      onprogress: (read) => onProgress((done + read) / total),
    });
    done += source.size;
  };

  const batches = chunk(items, FILES_AT_ONCE);
  const readBatch = (at: number) =>
    Promise.all((batches[at] ?? []).map(readerOf));
  let reading = readBatch(0);
  for (const [index, batch] of batches.entries()) {
    const readers = await reading;
    reading = readBatch(index + 1);
    for (const [at, item] of batch.entries()) await add(item, readers[at]);
  }
  await zip.close();
};
