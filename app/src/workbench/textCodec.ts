import type * as Base64 from "base64-js";

export type Base64Coder = Pick<typeof Base64, "fromByteArray" | "toByteArray">;

/** Stands in the JSON for bytes, or a long text, that follow it at this range. */
type Attached = { $attached: [start: number, end: number]; isBytes: boolean };

/** Past this length, JSON's escaping of a text costs more than attaching it. */
const LONG_TEXT = 4096;

const isAttached = (value: unknown): value is Attached =>
  typeof value === "object" && value !== null && "$attached" in value;

/**
 * A WebView passes only text, so a message is a line of JSON and then its bytes
 * as base64. Hermes is slow to walk over characters, and so never has to.
 */
export const createTextCodec = (base64: Base64Coder) => ({
  encode: (message: unknown) => {
    let attached = "";
    const json = JSON.stringify(message, (_, value: unknown) => {
      const isBytes = value instanceof Uint8Array;
      const isLong = typeof value === "string" && value.length > LONG_TEXT;
      if (!isBytes && !isLong) return value;
      const start = attached.length;
      attached += isBytes ? base64.fromByteArray(value) : value;
      return { $attached: [start, attached.length], isBytes };
    });
    return `${json}\n${attached}`;
  },

  decode: (text: string): unknown => {
    const after = text.indexOf("\n") + 1;
    return JSON.parse(text.slice(0, after), (_, value: unknown) => {
      if (!isAttached(value)) return value;
      const [start, end] = value.$attached;
      const part = text.slice(after + start, after + end);
      return value.isBytes ? base64.toByteArray(part) : part;
    });
  },
});
