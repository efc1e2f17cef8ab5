import { readFile } from "node:fs/promises";
import { test as base, type Page } from "@playwright/test";
import base64 from "base64-js";
import { build } from "esbuild";
import { inProject } from "../../scripts/paths";
import { type Receive, showInWebKit } from "./webKit";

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

/** As Android's WebView shows a page. */
const showInChromium = async (page: Page, body: string, receive: Receive) => {
  // An idle worker is ended by a timer, which can outlast its test and fail the next.
  const post = (data: string) =>
    page.isClosed() ||
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent("message", { data })),
      data,
    );
  await page.exposeFunction("postToApp", (text: string) => receive(text, post));
  await page.addInitScript("ReactNativeWebView = { postMessage: postToApp }");
  await page.route("/", (route) =>
    route.fulfill({ contentType: "text/html", body }),
  );
  await page.goto("/");
};

type WebView = "Chromium" | "WebKit";

/** The phone's side of the bridge, in Node, with a browser as its WebView. */
const connectAsPhone = async (page: Page, webView: WebView) => {
  const contents = `export * from "./createWorkerPool"; export * from "./host/pageLink"`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: folder },
    bundle: true,
    format: "esm",
    write: false,
  });
  const { createPageLink, createWorkerPool } = await import(
    `data:text/javascript,${encodeURIComponent(`${outputFiles[0].text}//# sourceURL=pool.js`)}`
  );
  const { startWorker, receive } = createPageLink(base64);
  const html = `<script type="module">${await readChunk("page.txt")}</script>`;
  const close = await (webView === "WebKit"
    ? showInWebKit(html, receive)
    : showInChromium(page, html, receive));
  return { pool: createWorkerPool({ startWorker, readChunk }), close };
};

type Run = (
  task: string,
  files: Record<string, Uint8Array>,
  input?: object,
) => Promise<{ saved: Buffer[]; notes: string[]; result: unknown }>;

/** `run` gives files to a task, with no app around it. "secret" is their password. */
export const test = base.extend<{ run: Run; webView: WebView }>({
  webView: ["Chromium", { option: true }],
  run: async ({ page, webView }, use) => {
    base.skip(webView === "WebKit" && process.platform !== "linux");
    const { pool, close } = await connectAsPhone(page, webView);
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
    close?.();
  },
});
