import type { ErrorReply } from "@right-click/common/api/errors";
import type { ErrorRequestHandler, RequestHandler } from "express";
import { ApiError } from "@/apiError";
import { log } from "@/log";

const retryAfterSeconds = 2;

export const refuseUnknownRoute: RequestHandler = ({ method }) => {
  throw new ApiError("not_found", `Nothing answers ${method} at this path.`);
};

const toApiError = (error: unknown) => {
  if (error instanceof ApiError) return error;
  log.error({ err: error }, "request failed");
  return new ApiError(
    "internal_error",
    "The server failed on this request. Its log has the details.",
  );
};

export const replyWithError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (response.destroyed) return;
  if (response.headersSent) return next(error);
  const { status, code, message } = toApiError(error);
  if (code === "busy") response.set("Retry-After", String(retryAfterSeconds));
  response
    .status(status)
    .json({ error: { code, message } } satisfies ErrorReply);
};
