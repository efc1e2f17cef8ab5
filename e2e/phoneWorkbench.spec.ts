import { readFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import { build } from "esbuild";
import { inProject } from "../scripts/paths";
import { makePdf } from "./support/documents";
import { magick, quarterColours, quarters } from "./support/media";

const folder = inProject("app/src/workbench");
/** iOS cannot iterate a stream. */
const AS_ON_IOS = "delete ReadableStream.prototype[Symbol.asyncIterator];";

const readChunk = async (name: string) =>
  (name === "worker.txt" ? AS_ON_IOS : "") +
  (await readFile(`${folder}/dist/${name}`, "utf8"));

const sourceOf = (name: string, bytes: Uint8Array) => ({
  name,
  size: bytes.length,
  read: async (offset: number, length: number) =>
    new Uint8Array(bytes.subarray(offset, offset + length)),
});

/** The phone's side of the bridge, in Node, with a page as its WebView. */
const connectAsPhone = async (page: Page) => {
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
  await page.route("**", (route) =>
    route.fulfill({ contentType: "text/html", body }),
  );
  await page.goto("/");
  return createWorkerPool({ startWorker: link.startWorker, readChunk });
};

test("a task runs through the WebView's page, which passes only text", async ({
  page,
}) => {
  const pool = await connectAsPhone(page);
  const bitmap = magick("in -type TrueColor BMP:-", quarters(900, 600));
  const source = sourceOf("a.bmp", bitmap);
  const chunks: Uint8Array[] = [];
  const save = (
    _: string,
    fill: (write: (chunk: Uint8Array) => void) => unknown,
  ) => fill((chunk) => void chunks.push(chunk));
  const edit = { type: "orient", exifOrientation: 3 };

  await pool.start("editImage", { source, save, edit, format: "tiff" });
  expect(chunks.length).toBeGreaterThan(1);
  expect(quarterColours(Buffer.concat(chunks))).toBe("white blue green red");
});

test("a PDF's own text is found with what iOS offers", async ({ page }) => {
  const pool = await connectAsPhone(page);
  const source = sourceOf("a.pdf", await makePdf(["Hello"]));
  const { result } = await pool.start("openPagedFile", { source });
  const word = {
    text: "Hello",
    box: [
      [20, 38],
      [55, 38],
      [55, 52],
      [20, 52],
    ],
  };
  const blocks = [{ type: "paragraph", lines: [{ words: [word] }] }];
  const layout = { number: 1, width: 200, height: 300, rotation: 0, blocks };
  const marked = await result.markOwnText(layout);
  expect(marked.blocks[0].lines[0].words).toMatchObject([
    { isFromTextLayer: true },
  ]);
});
