import { drive } from "./support/driver";
import { expect, test } from "./support/test";

const FINISHED = "was interrupted, and has now been finished";

test("a move that the browser's death cuts short is finished at the next start, and a new lock holds", async ({
  playwright,
}, testInfo) => {
  const profile = testInfo.outputPath("profile");
  const launch = async () => {
    const context = await playwright.chromium.launchPersistentContext(profile);
    const page = await context.newPage();
    return { context, page, app: drive(page) };
  };
  const names = ["a", "b", "c", "d"];

  const first = await launch();
  await first.app.start({
    ...Object.fromEntries(names.map((name) => [`X/${name}`, name])),
    "Y/kept": "",
  });
  await first.page.evaluate(() => {
    type Move = (this: FileSystemHandle, ...to: unknown[]) => Promise<void>;
    const handle = FileSystemFileHandle.prototype as unknown as { move: Move };
    const { move } = handle;
    handle.move = function (...to) {
      return this.name < "c" ? move.apply(this, to) : new Promise(() => {});
    };
  });
  await first.app.run("X", "Cut");
  await first.app.open("Y");
  await first.app.run("kept", "Lock");
  await first.app.button("Paste").click();
  await expect.poll(() => first.app.list("X")).toEqual(["c", "d"]);
  const session = await first.context.browser()?.newBrowserCDPSession();
  const { processInfo = [] } =
    (await session?.send("SystemInfo.getProcessInfo")) ?? {};
  const isClosed = first.context.waitForEvent("close");
  for (const { id } of processInfo) process.kill(id, "SIGKILL");
  await isClosed;

  const { context, page, app } = await launch();
  await app.start();
  await expect(page.getByText(FINISHED)).toBeVisible();
  expect([await app.list(), await app.list("Y/X")]).toEqual([["Y"], names]);
  await app.open("Y");
  await expect(app.row("kept")).toHaveAccessibleName(/locked/i);
  await context.close();
});

test("a move that release 1.0.0 left unfinished is finished", async ({
  app,
  page,
}) => {
  await app.start({ "X/b": "b", "Y/X/a": "a" });
  await page.evaluate(() => {
    const move = { from: "/workspace/X", to: "/workspace/Y/X" };
    const plan = {
      version: 1,
      staging: null,
      batches: [[move]],
      originals: [],
      changes: [{ kind: "moved", ...move }],
    };
    localStorage.setItem("journal.plan.old", JSON.stringify(plan));
    localStorage.setItem("journal.batch.old", "0");
  });
  await page.reload();
  await expect(page.getByText(FINISHED)).toBeVisible();
  expect(await app.list("Y/X")).toEqual(["a", "b"]);
});
