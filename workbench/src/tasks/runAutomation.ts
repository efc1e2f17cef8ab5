import variant from "@jitl/quickjs-wasmfile-release-sync";
import engineFiles from "folder:@jitl/quickjs-wasmfile-release-sync/dist?wasm$";
import {
  newQuickJSWASMModuleFromVariant,
  newVariant,
  type QuickJSContext,
} from "quickjs-emscripten-core";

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

const createSandbox = async () => {
  const [{ buffer: wasmBinary }] = Object.values(engineFiles);
  const engine = await newQuickJSWASMModuleFromVariant(
    newVariant(variant, { wasmBinary }),
  );
  const vm = engine.newContext();
  vm.runtime.setMemoryLimit(MEMORY_BYTES);
  return vm;
};

/** A promise in the sandbox, and the work that settles it. */
const defer = (vm: QuickJSContext, work: () => Promise<unknown>) => {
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
  const vm = await createSandbox();
  const log = limitLog(input.print);
  const files = automationFiles(input.folder);
  const calls: (() => Promise<void>)[] = [];
  let exitCode: number | undefined;
  vm.runtime.setInterruptHandler(() => exitCode !== undefined);

  const setup = { selection: input.selection, methods: Object.keys(files) };
  vm.callFunction(vm.evalCode(PRELUDE).unwrap(), vm.undefined, [
    vm.newString(JSON.stringify(setup)),
    vm.newFunction("print", (text) => log(vm.getString(text))),
    vm.newFunction("stop", (code) => void (exitCode = vm.getNumber(code))),
    vm.newFunction("call", (request) => {
      const [method, first, second] = JSON.parse(vm.getString(request)) as [
        keyof typeof files,
        ...string[],
      ];
      const { handle, settle } = defer(vm, () => files[method](first, second));
      calls.push(settle);
      return handle;
    }),
  ]).unwrap();

  const started = vm.evalCode(input.body, "script.js", { type: "module" });
  vm.runtime.executePendingJobs();
  // One at a time, so files change in the order that the script asked.
  while (exitCode === undefined && calls.length > 0) {
    await calls.shift()?.();
    vm.runtime.executePendingJobs();
  }
  if (exitCode !== undefined) return exitCode;

  const ended = started.error
    ? ({ type: "rejected", error: started.error } as const)
    : vm.getPromiseState(started.value);
  if (ended.type !== "rejected") return 0;
  log(describeThrown(vm.dump(ended.error)));
  return 1;
};
