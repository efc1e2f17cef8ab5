import {
  type ErrorCode,
  statusByErrorCode,
} from "@right-click/common/api/errors";

/** An expected failure. The caller sees its message, so it names the cause. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get status() {
    return statusByErrorCode[this.code];
  }
}
