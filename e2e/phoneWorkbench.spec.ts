import { readFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import { build } from "esbuild";
import { inProject } from "../scripts/paths";
import { magick, quarterColours, quarters } from "./support/media";

const folder = inProject("app/src/workbench");
const readChunk = (name: string) => readFile(`${folder}/dist/${name}`, "utf8");

/** The phone's side of the bridge, in Node, with a page as its WebView. */
const connectAsPhone = async (page: Page) => {
  const contents = `export * from "./bridge/createWorkerPool"; export * from "./host/pageLink"`;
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
  const source = {
    name: "a.bmp",
    size: bitmap.length,
    read: async (offset: number, length: number) =>
      new Uint8Array(bitmap.subarray(offset, offset + length)),
  };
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
