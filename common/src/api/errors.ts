import * as z from "zod";

/** Every way that a call can fail, with its HTTP status. Codes never change. */
export const statusByErrorCode = {
  malformed_upload: 400,
  missing_file: 400,
  empty_file: 400,
  invalid_field: 400,
  unknown_language: 400,
  page_out_of_range: 400,
  unauthorized: 401,
  forbidden_origin: 403,
  not_found: 404,
  upload_stalled: 408,
  file_too_large: 413,
  too_many_pages: 413,
  page_too_large: 413,
  unsupported_type: 415,
  damaged_file: 422,
  password_required: 422,
  wrong_password: 422,
  unreadable_script: 422,
  too_many_requests: 429,
  internal_error: 500,
  busy: 503,
  model_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

export const errorCodeSchema = z.enum(
  Object.keys(statusByErrorCode) as ErrorCode[],
);

export const errorReplySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string().describe("Names the cause, in English."),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
