import { fileTypeFromBuffer } from "file-type";
import { ApiError } from "@/apiError";

const formatByMimeType = {
  "application/pdf": "PDF",
  "image/apng": "PNG",
  "image/avif": "AVIF",
  "image/bmp": "BMP",
  "image/gif": "GIF",
  "image/heic": "HEIC",
  "image/heic-sequence": "HEIC",
  "image/heif": "HEIC",
  "image/heif-sequence": "HEIC",
  "image/jpeg": "JPEG",
  "image/png": "PNG",
  "image/tiff": "TIFF",
  "image/webp": "WebP",
} as const;

export type Format = (typeof formatByMimeType)[keyof typeof formatByMimeType];
export type ImageFormat = Exclude<Format, "PDF">;

const formats = new Map<string, Format>(Object.entries(formatByMimeType));

/** Viewers look this far for a PDF's header, as mailers put lines before it. */
const PDF_HEADER_REACH = 1024;

/** A view on the same memory, for `Buffer`'s searching and number reading. */
export const asBuffer = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Knows a file by its content, since names and declared types mislead. */
export const formatOf = async (bytes: Uint8Array): Promise<Format> => {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const format = type && formats.get(type.mime);
  if (format) return format;
  const head = asBuffer(bytes).subarray(0, PDF_HEADER_REACH);
  if (!type && head.includes("%PDF-")) return "PDF";
  const found = type ? `a .${type.ext} file` : "not a PDF or an image";
  const known = [...new Set(formats.values())].join(", ");
  throw new ApiError(
    "unsupported_type",
    `This is ${found}. The types that can be read are ${known}.`,
  );
};
