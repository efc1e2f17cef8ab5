export type WorkbenchErrorCode =
  | "alreadySmall"
  | "animated"
  | "cancelled"
  | "crashed"
  | "cutShort"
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
  | "unreadablePicture"
  | "unsolvedFormulas"
  | "wrongPassword";

type Details = Record<string, string | number>;

/** A failure that a user can act on. */
export class WorkbenchError extends Error {
  /** The app replaces this, to put each message in the user's language. */
  static describe = (code: WorkbenchErrorCode, details: Details) =>
    [code, ...Object.values(details)].join(": ");

  override name = "WorkbenchError";

  constructor(
    readonly code: WorkbenchErrorCode,
    readonly details: Details = {},
  ) {
    super(WorkbenchError.describe(code, details));
  }
}

export const hasErrorCode = (
  error: unknown,
  ...codes: WorkbenchErrorCode[]
): error is WorkbenchError =>
  error instanceof WorkbenchError && codes.includes(error.code);

/** Whether the cause lies in the file itself, so that trying again cannot help. */
export const isLasting = (error: unknown) =>
  error instanceof WorkbenchError &&
  !hasErrorCode(
    error,
    "crashed",
    "notDownloaded",
    "passwordNeeded",
    "wrongPassword",
  );

export type NoteCode =
  "attachmentsLeft" | "firstFrame" | "passwordOf" | "unsigned";

/** Tells the user what an output could not keep of the file with this name. */
export type AddNote = (code: NoteCode, name: string) => void;
