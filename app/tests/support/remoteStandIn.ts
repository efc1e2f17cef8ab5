import { toText } from "@right-click/common/export/text";
import { readBytes } from "@/files/read";
import { RemoteError } from "@/remote/errors";
import type { RemoteTools } from "@/remote/types";
import { pageOf } from "./pageLayouts";

const defaults = () => ({
  /** A "#" in it becomes the page's number. */
  text: "Total due 12.50",
  /** Laid over each page of a reply. */
  layout: {},
  engine: "pp-ocrv6",
  failure: undefined as "offline" | "http500" | undefined,
  /** Awaited before each answer; what it throws is the call's error. */
  delay: undefined as
    Promise<unknown> | ((pages: number[]) => unknown) | undefined,
  calls: [],
});

/** Steers `remoteTools` below, which a test puts in the real one's place. */
export const standIn = defaults();

beforeEach(() => void Object.assign(standIn, defaults()));

const check = async () => {
  if (standIn.failure === "offline") throw new RemoteError("offline");
  return { status: "ok", version: "1.0.0", engine: standIn.engine };
};

const answer = async (file, { signal } = {}, fields = {}) => {
  await check();
  const pages = fields.pages?.split(",").map(Number) ?? [1];
  standIn.calls.push({ file, fields, pages, signal });
  const { delay } = standIn;
  const hangUp = () =>
    new Promise((_resolve, reject) =>
      signal?.addEventListener("abort", () => reject(new Error("Cancelled"))),
    );
  const wait = typeof delay === "function" ? delay(pages) : delay;
  if (wait) await Promise.race([wait, hangUp()]);
  if (standIn.failure === "http500") throw new RemoteError("internal_error");
  return pages;
};

export const remoteTools: RemoteTools = {
  check,
  ocr: async (file, task, fields) => {
    const pages = await answer(file, task, fields);
    const layout = pages.map((number) => ({
      ...pageOf(standIn.text.replace("#", String(number)), number),
      ...standIn.layout,
    }));
    return { text: toText(layout), pages: pages.length, layout };
  },
  removeBackground: async (file, task) => {
    await answer(file, task);
    return typeof file === "string" ? readBytes(file) : file.slice();
  },
};
