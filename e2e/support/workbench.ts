import { readFile } from "node:fs/promises";
import { test as base, type Page } from "@playwright/test";
import { build } from "esbuild";
import { inProject } from "../../scripts/paths";

const folder = inProject("app/src/workbench");
/** iOS cannot iterate a stream. */
const AS_ON_IOS = "delete ReadableStream.prototype[Symbol.asyncIterator];";

const readChunk = async (name: string) =>
  (name === "worker.txt" ? AS_ON_IOS : "") +
  (await readFile(`${folder}/dist/${name}`, "utf8"));

export const sourceOf = (name: string, bytes: Uint8Array) => ({
  name,
  size: bytes.length,
  read: async (offset: number, length: number) =>
    new Uint8Array(bytes.subarray(offset, offset + length)),
});

/** The phone's side of the bridge, in Node, with a page as its WebView. */
export const connectAsPhone = async (page: Page) => {
  const contents = `export * from "./createWorkerPool"; export * from "./host/pageLink"`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: folder },
    bundle: true,
    format: "esm",
    write: false,
  });
  const { createPageLink, createWorkerPool } = await import(
    `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
  );
  const link = createPageLink();
  const post = (data: string) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent("message", { data })),
      data,
    );
  await page.exposeFunction("postToApp", (text: string) =>
    link.receive(text, post),
  );
  await page.addInitScript("ReactNativeWebView = { postMessage: postToApp }");
  const body = `<script type="module">${await readChunk("page.txt")}</script>`;
  await page.route("/", (route) =>
    route.fulfill({ contentType: "text/html", body }),
  );
  await page.goto("/");
  return createWorkerPool({ startWorker: link.startWorker, readChunk });
};

type Run = (
  task: string,
  files: Record<string, Uint8Array>,
  input?: object,
) => Promise<{ saved: Buffer[]; notes: string[]; result: unknown }>;

/** `run` gives files to a task, with no app around it. "secret" is their password. */
export const test = base.extend<{ run: Run }>({
  run: async ({ page }, use) => {
    const pool = await connectAsPhone(page);
    await use(async (task, files, input) => {
      const sources = Object.entries(files).map(([name, bytes]) => ({
        ...sourceOf(name, bytes),
        askPassword: (wasWrong: boolean) => (wasWrong ? null : "secret"),
      }));
      const saved: Buffer[] = [];
      const notes: string[] = [];
      const save = async (_: string, fill: (write: unknown) => unknown) => {
        const chunks: Uint8Array[] = [];
        await fill((chunk: Uint8Array) => void chunks.push(chunk));
        saved.push(Buffer.concat(chunks));
      };
      const note = (code: string) => void notes.push(code);
      const given = { source: sources[0], sources, save, note, ...input };
      const { result, finish } = await pool.start(task, given);
      finish();
      return { saved, notes, result };
    });
  },
});
