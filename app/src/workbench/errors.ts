/** Each code has a message for users in the `workbench` strings. */
export type WorkbenchErrorCode =
  | "cancelled"
  | "crashed"
  | "imageTooLarge"
  | "passwordNeeded"
  | "unreadableImage"
  | "unreadablePdf"
  | "wrongPassword";

type Details = Record<string, string | number>;

/** A failure that a user can act on. It crosses the bridge whole. */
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
