import type { IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import type { Readable } from "node:stream";
import { setTimeout } from "node:timers/promises";
import { limits } from "@right-click/common/api/limits";
import busboy from "busboy";
import { ApiError } from "@/apiError";
import type { HoldBytes } from "@/http/admission";

/** `file` lies in memory that the workers share, and never on disk. */
export type Upload = { file: Uint8Array; fields: Record<string, string> };

const formLimits = { files: 1, fields: 16, fieldSize: 16 * 1024 };
const formOverheadBytes = 64 * 1024;
/** Slower than the worst mobile link. Anything faster may take as long as it needs. */
const leastPace = { bytes: 10_000, ms: 30_000 };

const tooLarge = () =>
  new ApiError(
    "file_too_large",
    `The file is larger than the limit of ${limits.fileBytes / 2 ** 20} MB.`,
  );

const malformed = (cause: string) =>
  new ApiError("malformed_upload", `The upload ${cause}.`);

const missingFile = () =>
  new ApiError(
    "missing_file",
    'Send the file as the multipart/form-data field "file".',
  );

/** A system maps the buffer's pages only as they are written, so spare room is free. */
const collectFile = async (stream: Readable, room: number, hold: HoldBytes) => {
  const bytes = new Uint8Array(new SharedArrayBuffer(room));
  let length = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    if (length + chunk.length > room) throw tooLarge();
    hold(chunk.length);
    bytes.set(chunk, length);
    length += chunk.length;
  }
  if (length === 0) throw new ApiError("empty_file", "The file is empty.");
  return bytes.subarray(0, length);
};

const openForm = ({ headers }: IncomingMessage) => {
  try {
    return busboy({ headers, limits: formLimits });
  } catch {
    throw missingFile();
  }
};

const parseForm = (request: IncomingMessage, room: number, hold: HoldBytes) =>
  new Promise<Upload>((resolve, reject) => {
    const fields = new Map<string, string>();
    let file: Promise<Uint8Array> | undefined;
    const form = openForm(request)
      .on("field", (name, value, { valueTruncated }) => {
        if (valueTruncated) reject(malformed("has a field that is too long"));
        fields.set(name, value);
      })
      .on("file", (name, stream) => {
        file = collectFile(stream, room, hold);
        file.catch(reject);
        if (name !== "file") reject(missingFile());
      })
      .on("filesLimit", () => reject(malformed("holds more than one file")))
      .on("fieldsLimit", () => reject(malformed("has too many fields")))
      .on("error", () => reject(malformed("is cut short or not a valid form")))
      .on("close", () => {
        if (!file) return reject(missingFile());
        file.then(
          (bytes) =>
            resolve({ file: bytes, fields: Object.fromEntries(fields) }),
          reject,
        );
      });
    request.on("error", (error) => form.destroy(error)).pipe(form);
  });

/** Rejects once the upload crawls, as it would hold its memory for ever. */
export const watchPace = async (
  socket: Pick<Socket, "bytesRead">,
  signal: AbortSignal,
  { bytes, ms } = leastPace,
) => {
  for (;;) {
    const before = socket.bytesRead;
    await setTimeout(ms, undefined, { signal });
    if (socket.bytesRead - before < bytes)
      throw new ApiError("upload_stalled", "The upload stopped arriving.");
  }
};

export const receiveUpload = async (
  request: IncomingMessage,
  hold: HoldBytes,
) => {
  const declared = Number(
    request.headers["content-length"] ?? limits.fileBytes,
  );
  if (declared > limits.fileBytes + formOverheadBytes) throw tooLarge();
  const received = new AbortController();
  try {
    return await Promise.race([
      parseForm(request, Math.min(declared, limits.fileBytes), hold),
      watchPace(request.socket, received.signal),
    ]);
  } finally {
    received.abort();
    // A browser reads no reply, not even a refusal, until it has sent it all.
    request.unpipe().resume();
  }
};
