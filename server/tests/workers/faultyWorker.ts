import { threadId } from "node:worker_threads";
import { ApiError } from "@/apiError";
import { serveTasks } from "@/workers/protocol";

const hoard = [];

export default serveTasks({
  swell: () => hoard.push(Buffer.alloc(400 * 2 ** 20, 1)),
  identify: () => threadId,
  refuse: () => {
    throw new ApiError("wrong_password", "That is not the password.");
  },
  exit: () => process.exit(1),
  crash: () =>
    new Promise(() =>
      setImmediate(() => {
        throw new Error("uncaught");
      }),
    ),
  /** Sets the first flag, and returns once the second is set. */
  wait: (flags: Int32Array) => {
    Atomics.store(flags, 0, 1);
    Atomics.notify(flags, 0);
    Atomics.wait(flags, 1, 0);
    return threadId;
  },
  hang: () => {
    for (;;);
  },
});
