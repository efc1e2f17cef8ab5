export type WorkbenchErrorCode =
  | "alreadySmall"
  | "cancelled"
  | "crashed"
  | "imageTooLarge"
  | "noSuchPage"
  | "notDownloaded"
  | "nothingToPrint"
  | "notIconSource"
  | "notJson"
  | "notText"
  | "officeTooLarge"
  | "oldOffice"
  | "passwordNeeded"
  | "unreadableImage"
  | "unreadableOffice"
  | "unreadablePdf"
  | "wrongPassword";

type Details = Record<string, string | number>;

/** A failure that a user can act on. `runTask` puts it in their language. */
export class WorkbenchError extends Error {
  override name = "WorkbenchError";

  constructor(
    readonly code: WorkbenchErrorCode,
    readonly details: Details = {},
  ) {
    super([code, ...Object.values(details)].join(": "));
  }
}

export const hasErrorCode = (
  error: unknown,
  ...codes: WorkbenchErrorCode[]
): error is WorkbenchError =>
  error instanceof WorkbenchError && codes.includes(error.code);
