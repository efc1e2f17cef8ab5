import {
  EvalFlags,
  JSException,
  type JSValueHandle,
  QuickJS,
} from "quickjs-wasi";
import wasm from "quickjs-wasi/quickjs.wasm";

import { automationFiles } from "../scripts/automationFiles";
import { limitLog } from "../scripts/limitLog";
import type { ScriptInput } from "../scripts/types";

const MEMORY_BYTES = 256 * 1024 * 1024;

/** Runs in the sandbox, and builds a script's globals on what the host lends. */
const PRELUDE = `(setup, print, stop, call) => {
  const { selection, methods } = JSON.parse(setup);
  const show = (value) =>
    typeof value === "object" && !(value instanceof Error) ? JSON.stringify(value) : String(value);
  const log = (...values) => print(values.map(show).join(" ") + "\\n");
  const files = {};
  for (const method of methods) {
    files[method] = async (...args) => {
      if (args.some((arg) => typeof arg !== "string")) throw new TypeError("files." + method + " takes text");
      return JSON.parse(await call(JSON.stringify([method, ...args])));
    };
  }
  const exit = (code = 0) => { stop(code | 0); for (;;); };
  Object.assign(globalThis, { selection, files, exit, console: { log, info: log, warn: log, error: log } });
}`;

/** A promise in the sandbox, and the work that settles it. */
const defer = (vm: QuickJS, work: () => Promise<unknown>) => {
  const { handle, resolve, reject } = vm.newPromise();
  const settle = () =>
    work().then(
      (value) => vm.newString(JSON.stringify(value ?? null)).consume(resolve),
      ({ message }: Error) => vm.newError(message).consume(reject),
    );
  return { handle, settle };
};

const describeThrown = (thrown: unknown) => {
  const { name, message, stack = "" } = Object(thrown) as Partial<Error>;
  const line = /script\.js:(\d+)/.exec(stack)?.[0];
  const text = message ? `${name}: ${message}` : JSON.stringify(thrown);
  return `${text}${line ? ` (${line})` : ""}\n`;
};

/**
 * Runs JavaScript in an engine of its own, which has no network and no way out
 * but `files`. Gives the exit code.
 */
export const runAutomation = async (input: ScriptInput) => {
  const log = limitLog(input.print);
  const files = automationFiles(input.folder);
  const calls: (() => Promise<void>)[] = [];
  /** What each promise that nothing catches has thrown, the script's own included. */
  const uncaught = new Map<number, unknown>();
  let exitCode: number | undefined;

  const vm: QuickJS = await QuickJS.create({
    wasm,
    memoryLimit: MEMORY_BYTES,
    interruptHandler: () => exitCode !== undefined,
    onUnhandledRejection: (promise, reason, isCaughtNow) => {
      if (isCaughtNow) uncaught.delete(promise.identity);
      // The copy is never freed, so no later promise gets the same identity.
      else uncaught.set(promise.dup().identity, vm.dump(reason));
    },
  });
  const lend = (
    name: string,
    work: (text: string) => JSValueHandle | undefined,
  ) => vm.newFunction(name, (value) => work(value.toString()) ?? vm.undefined);

  const setup = { selection: input.selection, methods: Object.keys(files) };
  vm.callFunction(
    vm.evalCode(PRELUDE),
    vm.undefined,
    vm.newString(JSON.stringify(setup)),
    lend("print", (text) => void log(text)),
    lend("stop", (code) => void (exitCode = Number(code))),
    lend("call", (request) => {
      const [method, first, second] = JSON.parse(request) as [
        keyof typeof files,
        ...string[],
      ];
      const { handle, settle } = defer(vm, () => files[method](first, second));
      calls.push(settle);
      return handle;
    }),
  );

  try {
    vm.evalCode(input.body, "script.js", EvalFlags.TYPE_MODULE);
    vm.executePendingJobs();
    // One at a time, so files change in the order that the script asked.
    while (exitCode === undefined && calls.length > 0) {
      await calls.shift()?.();
      vm.executePendingJobs();
    }
  } catch (error) {
    if (!(error instanceof JSException)) throw error;
    uncaught.set(0, error);
  }
  if (exitCode !== undefined) return exitCode;
  new Set(Array.from(uncaught.values(), describeThrown)).forEach(log);
  return uncaught.size > 0 ? 1 : 0;
};
