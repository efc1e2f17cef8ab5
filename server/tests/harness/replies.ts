import assert from "node:assert/strict";
import { errorReplySchema } from "@right-click/common/api/errors";

/** Checks that a reply is this refusal, and returns its message. */
export const assertRefused = async (
  reply: Response | Promise<Response>,
  status: number,
  code: string,
) => {
  const response = await reply;
  const { error } = errorReplySchema.parse(await response.json());
  assert.deepEqual([response.status, error.code], [status, code]);
  return error.message;
};
