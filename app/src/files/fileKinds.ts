import { isImageName, isPdfName } from "@right-click/workbench/fileKinds";
import { mimeTypeOf } from "@/files/names";
import type { FileEntry } from "@/files/types";

/** Tried in order against a MIME type. */
const patternsByKind = {
  document: /wordprocessing|msword|opendocument\.text|rtf$/,
  sheet: /spreadsheet|ms-excel|csv$/,
  slides: /presentation|powerpoint/,
  archive: /[/-](b?zip2?|gzip|tar|rar|xz|7z-compressed)$/,
  // "video/mp2t" is what ".ts" is registered as.
  code: /(script|json|xml|html|css|yaml|toml|jsx|x-sh|x-c|-source|mp2t)$/,
  text: /^text\//,
  audio: /^audio\//,
  video: /^video\/|mp4$/,
};

type KnownKind = keyof typeof patternsByKind;
export type FileKind = KnownKind | "folder" | "image" | "pdf" | "other";

const knownKinds = Object.keys(patternsByKind) as KnownKind[];

/** Judged by the name alone. */
export const kindOf = ({
  name,
  isDir,
}: Pick<FileEntry, "name" | "isDir">): FileKind => {
  if (isDir) return "folder";
  if (isImageName(name)) return "image";
  if (isPdfName(name)) return "pdf";
  const mimeType = name.includes(".") ? mimeTypeOf(name) : "";
  return (
    knownKinds.find((kind) => patternsByKind[kind].test(mimeType)) ?? "other"
  );
};
