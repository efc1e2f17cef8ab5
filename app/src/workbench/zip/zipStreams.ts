import { configure, Reader } from "@zip.js/zip.js/lib/zip-core.js";

import {
  type Bytes,
  type ByteSource,
  CHUNK_SIZE,
  type WriteBytes,
} from "../bytes";
import { concatBytes } from "../binary";

// A task already has a worker to itself.
configure({ useWebWorkers: false, chunkSize: CHUNK_SIZE });

export class SourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override readUint8Array(offset: number, length: number) {
    return this.source.read(offset, length);
  }
}

/** Gathers zip.js's many small pieces, since each write crosses the bridge. */
export const chunkedSink = (write: WriteBytes) => {
  let pieces: Bytes[] = [];
  let length = 0;
  const flush = async () => {
    const chunk = concatBytes(pieces);
    pieces = [];
    length = 0;
    await write(chunk);
  };
  return new WritableStream<Bytes>({
    write: async (piece) => {
      pieces.push(piece);
      length += piece.length;
      if (length >= CHUNK_SIZE) await flush();
    },
    close: flush,
  });
};
