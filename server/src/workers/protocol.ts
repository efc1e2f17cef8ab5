import type { ErrorReply } from "@right-click/common/api/errors";
import { ApiError } from "@/apiError";

export type TaskMessage = { name: string; input: unknown };

/** An error loses its class between threads, so an `ApiError` goes as data. */
export type TaskReply = { output: unknown } | ErrorReply;

/** Makes the function that a worker thread's file exports. */
export const serveTasks =
  (tasks: Record<string, (input: never) => unknown>) =>
  async ({ name, input }: TaskMessage): Promise<TaskReply> => {
    try {
      return { output: await tasks[name](input as never) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  };

export const unwrapReply = (reply: TaskReply) => {
  if ("output" in reply) return reply.output;
  throw new ApiError(reply.error.code, reply.error.message);
};
