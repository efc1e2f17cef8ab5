import { createBirpc } from "birpc";

import { WorkbenchError } from "../errors";

export type Port = {
  post: (message: unknown) => void;
  listen: (onMessage: (message: unknown) => void) => void;
};

type Callback = (...args: unknown[]) => unknown;

type Lender = { callLent: (id: number, args: unknown[]) => unknown };

type ErrorFields = Pick<Error, "name" | "message" | "stack"> &
  Partial<Pick<WorkbenchError, "code" | "details">>;

/** Travels in place of a value that a message cannot hold. */
type Token =
  | { $token: "function" | "returned"; id: number }
  | { $token: "error"; id: number; fields: ErrorFields };

const isRecord = (value: unknown): value is Record<string, unknown> =>
  Object.prototype.toString.call(value) === "[object Object]";

const isToken = (value: unknown): value is Token =>
  isRecord(value) && "$token" in value;

const mapChildren = (value: unknown, map: (child: unknown) => unknown) => {
  if (Array.isArray(value)) return value.map(map);
  if (!isRecord(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, map(child)]),
  );
};

const reviveError = (fields: ErrorFields) =>
  fields.name === "WorkbenchError" && fields.code
    ? new WorkbenchError(fields.code, fields.details)
    : Object.assign(new Error(), fields);

/**
 * Calls between the app and a worker. A function anywhere in an argument or a
 * result is lent to the other side, which is all that ranged reads, streamed
 * writes and progress need. An error that comes back to the side that threw it
 * is the same object again.
 */
export const connect = <Remote extends object>(port: Port, local: object) => {
  const lent = new Map<number, unknown>();
  const borrowedErrors = new WeakMap<Error, number>();
  let lastId = 0;

  const lend = (value: unknown) => {
    lent.set(++lastId, value);
    return lastId;
  };

  const packError = (error: Error): Token => {
    const id = borrowedErrors.get(error);
    if (id) return { $token: "returned", id };
    const { name, message, stack } = error;
    const { code, details } = error as Partial<WorkbenchError>;
    const fields = { name, message, stack, code, details };
    return { $token: "error", id: lend(error), fields };
  };

  const pack = (value: unknown): unknown => {
    if (value instanceof Error) return packError(value);
    if (typeof value !== "function") return mapChildren(value, pack);
    return { $token: "function", id: lend(value) } satisfies Token;
  };

  const unpack = (value: unknown): unknown => {
    if (!isToken(value)) return mapChildren(value, unpack);
    if (value.$token === "returned") return lent.get(value.id);
    if (value.$token !== "error") {
      return (...args: unknown[]) => lender.callLent(value.id, args);
    }
    const error = reviveError(value.fields);
    borrowedErrors.set(error, value.id);
    return error;
  };

  const callLent: Lender["callLent"] = (id, args) =>
    (lent.get(id) as Callback)(...args);

  const remote = createBirpc<Remote>(
    { ...local, callLent },
    {
      post: port.post,
      on: port.listen,
      serialize: pack,
      deserialize: unpack,
      timeout: -1,
    },
  );
  const lender = remote as unknown as Lender;

  return { remote, forgetLent: () => lent.clear() };
};
