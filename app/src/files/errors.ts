import { t } from "i18next";
import type { files } from "@/i18n/strings/files";

export type FileErrorCode = keyof typeof files.en.errors;

/** Its message is ready to show, in the user's language. */
export class FileError extends Error {
  override readonly name = "FileError";

  constructor(
    readonly code: FileErrorCode,
    fileName = "",
    cause?: unknown,
  ) {
    super(t(`files.errors.${code}`, { name: fileName }), { cause });
  }
}

export const isFileError = (
  error: unknown,
  code?: FileErrorCode,
): error is FileError =>
  error instanceof FileError && (code === undefined || error.code === code);
