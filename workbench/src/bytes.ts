export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that a task reads, a range at a time. */
export type ByteSource = {
  name: string;
  size: number;
  read: (offset: number, length: number) => Promise<Bytes>;
};

/** Appends to a file. Awaiting it keeps a fast task from outrunning the disk. */
export type WriteBytes = (chunk: Bytes) => Promise<void>;

/** Takes the share of the work that is done, from 0 to 1. */
export type ReportProgress = (fraction: number) => void;

/** The most that crosses the bridge at once, so the UI thread stays free. */
export const CHUNK_SIZE = 1024 * 1024;

const CHUNKS_AHEAD = 3;

/** Reads ahead, so that the drive works while the task does. */
export const readChunks = async function* (
  source: ByteSource,
  start = 0,
  end = source.size,
) {
  const ahead: Promise<Bytes>[] = [];
  for (let offset = start; offset < end; offset += CHUNK_SIZE) {
    const chunk = source.read(offset, Math.min(CHUNK_SIZE, end - offset));
    // A failure is thrown when its chunk's turn comes.
    chunk.catch(() => {});
    ahead.push(chunk);
    if (ahead.length > CHUNKS_AHEAD) yield* ahead.splice(0, 1);
  }
  yield* ahead;
};

export const readAll = async (source: ByteSource): Promise<Bytes> => {
  const bytes = new Uint8Array(source.size);
  let length = 0;
  for await (const chunk of readChunks(source)) {
    bytes.set(chunk, length);
    length += chunk.length;
  }
  return bytes.subarray(0, length);
};

export const writeAll = async (write: WriteBytes, bytes: Uint8Array) => {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    await write(bytes.slice(offset, offset + CHUNK_SIZE));
  }
};

/** Saves a task's output. The app puts the start of the name before `ending`. */
export type SaveOutput = (
  ending: string,
  fill: (write: WriteBytes) => Promise<void>,
) => Promise<unknown>;

export const saveBytes = (
  save: SaveOutput,
  ending: string,
  bytes: Uint8Array,
) => save(ending, (write) => writeAll(write, bytes));

export const bytesSource = (name: string, bytes: Uint8Array): ByteSource => ({
  name,
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});
