import {
  type Entry,
  ERR_INVALID_PASSWORD,
  type FileEntry,
  ZipReader,
} from "@zip.js/zip.js/lib/zip-core.js";

import type { ByteSource, WriteBytes } from "../bytes";
import { namesOf } from "../zip/windowsNames";
import { chunkedSink, SourceReader } from "../zip/zipStreams";

export type ZipEntry = {
  /** As the archive has it, so not yet safe to write to. */
  path: string;
  isDir: boolean;
  isLink: boolean;
  size: number;
  modifiedMs: number;
  isReadable: boolean;
};

/** Stored, Deflate and Deflate64. */
const READABLE_METHODS = [0, 8, 9];

const describe = (entry: Entry, path: string): ZipEntry => ({
  path,
  isDir: entry.directory,
  isLink: entry.symlink,
  size: entry.uncompressedSize,
  modifiedMs: entry.lastModDate.getTime(),
  isReadable: READABLE_METHODS.includes(entry.compressionMethod),
});

/**
 * The older cipher's own check passes one wrong password in 256, so there the
 * file is read through.
 */
const opens = (entry: FileEntry, password: string) =>
  entry
    .getData(new WritableStream(), {
      password,
      checkPasswordOnly: !entry.zipCrypto,
    })
    .then(
      () => true,
      (error: Error) => {
        if (entry.zipCrypto || error.message === ERR_INVALID_PASSWORD) {
          return false;
        }
        throw error;
      },
    );

/** Lists a ZIP. Extracting fails on a bad checksum, or past an entry's listed size. */
export const openZip = async ({ source }: { source: ByteSource }) => {
  const entries = await new ZipReader(new SourceReader(source), {
    checkCrc32: true,
    filenameValidation: "tolerant",
  }).getEntries();
  const names = await namesOf(entries);
  const [smallestSecret] = entries
    .filter((entry): entry is FileEntry => entry.encrypted && !entry.directory)
    .sort(
      (a, b) =>
        (a.uncompressedSize || Infinity) - (b.uncompressedSize || Infinity),
    );

  return {
    entries: entries.map((entry, index) => describe(entry, names[index])),
    needsPassword: smallestSecret !== undefined,
    accepts: (password: string) => opens(smallestSecret, password),
    extract: async (index: number, password: string, write: WriteBytes) => {
      const entry = entries[index] as FileEntry;
      await entry.getData(chunkedSink(write), { password });
    },
  };
};
