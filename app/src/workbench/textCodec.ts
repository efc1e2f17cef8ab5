import { fromByteArray, toByteArray } from "base64-js";

const isEncodedBytes = (value: unknown): value is { $base64: string } =>
  typeof value === "object" && value !== null && "$base64" in value;

/** A WebView passes only text, so bytes travel as base64 inside JSON. */
export const encodeMessage = (message: unknown) =>
  JSON.stringify(message, (_, value: unknown) =>
    value instanceof Uint8Array ? { $base64: fromByteArray(value) } : value,
  );

export const decodeMessage = (text: string): unknown =>
  JSON.parse(text, (_, value: unknown) =>
    isEncodedBytes(value) ? toByteArray(value.$base64) : value,
  );
