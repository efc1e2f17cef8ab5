import {
  configure,
  type CreateReadableOptions,
  Reader,
} from "@zip.js/zip.js/lib/zip-core.js";

import {
  type Bytes,
  type ByteSource,
  CHUNK_SIZE,
  readChunks,
  type WriteBytes,
} from "../bytes";
import { concatBytes } from "@right-click/common/pictures/binary";

const READ_AHEAD = 128 * 1024;

// A task already has a worker to itself.
configure({ useWebWorkers: false, chunkSize: CHUNK_SIZE });

/** Reads ahead, so that an archive's many small entries share one read. */
export class SourceReader extends Reader<ByteSource> {
  private ahead:
    { start: number; end: number; bytes: Promise<Bytes> } | undefined;

  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override createReadable(options: CreateReadableOptions = {}) {
    const { offset = 0, size = this.size - offset } = options;
    if (size < CHUNK_SIZE) return super.createReadable(options);
    const chunks = readChunks(this.source, offset, offset + size);
    return new ReadableStream<Uint8Array>({
      pull: async (controller) => {
        const { done, value } = await chunks.next();
        if (done) controller.close();
        else controller.enqueue(value);
      },
    });
  }

  override async readUint8Array(offset: number, length: number) {
    const end = Math.min(offset + length, this.size);
    if (!this.ahead || offset < this.ahead.start || end > this.ahead.end) {
      const upTo = Math.min(Math.max(end, offset + READ_AHEAD), this.size);
      const bytes = this.source.read(offset, upTo - offset);
      this.ahead = { start: offset, end: upTo, bytes };
    }
    const { start, bytes } = this.ahead;
    return (await bytes).slice(offset - start, end - start);
  }
}

/**
 * Gathers zip.js's many small pieces, since each write crosses the bridge. The
 * next chunk is made while one is being written.
 */
export const chunkedSink = (write: WriteBytes) => {
  let pieces: Bytes[] = [];
  let length = 0;
  let writing = Promise.resolve();
  const flush = async () => {
    const chunk = concatBytes(pieces);
    pieces = [];
    length = 0;
    await writing;
    writing = write(chunk);
  };
  return new WritableStream<Bytes>({
    write: async (piece) => {
      pieces.push(piece);
      length += piece.length;
      if (length >= CHUNK_SIZE) await flush();
    },
    close: () => flush().then(() => writing),
    abort: () => writing,
  });
};
