import { mkdir, readFile, writeFile } from "node:fs/promises";
import { diskOf } from "./support/disk";
import { quarters } from "./support/media";
import { expect, test } from "./support/test";
import { dropOn } from "./support/touch";

test("a file comes in by the picker, and leaves as a download", async ({
  app,
  page,
}) => {
  await app.start();
  const chooser = page.waitForEvent("filechooser");
  await app.button("Import").click();
  await (
    await chooser
  ).setFiles({
    name: "a.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("alpha"),
  });

  const download = page.waitForEvent("download");
  await app.run("a.txt", "Download");
  expect((await download).suggestedFilename()).toBe("a.txt");
  expect(await readFile(await (await download).path(), "utf8")).toBe("alpha");
});

for (const action of ["Import", "Import Photos"]) {
  test(`${action} in the menu brings a picture into the open folder, unchanged`, async ({
    app,
    page,
  }) => {
    const buffer = quarters();
    await app.start({ "Trip/a.png": "mine" });
    await app.open("Trip");
    const chooser = page.waitForEvent("filechooser");
    await app.run(null, action);
    await (
      await chooser
    ).setFiles({ name: "a.png", mimeType: "image/png", buffer });

    await expect(app.row("a-2.png")).toBeVisible();
    expect(await app.readBytes("Trip/a-2.png")).toEqual(buffer);
    expect(await app.readText("Trip/a.png")).toBe("mine");
  });
}

test("files and folders come in by a drop or a paste", async ({
  app,
  page,
}, testInfo) => {
  const outside = (path: string) => testInfo.outputPath(path);
  await mkdir(outside("Trip/empty"), { recursive: true });
  await writeFile(outside("Trip/day.txt"), "day");
  await writeFile(outside("a.txt"), "dropped");
  await app.start({ "a.txt": "mine" });

  await dropOn(page, [outside("Trip"), outside("a.txt")]);
  await expect(app.row("Trip")).toBeVisible();
  await expect(app.row("a-2.txt")).toBeVisible();
  expect(await app.list("Trip")).toEqual(["day.txt", "empty"]);
  expect(await app.readText("Trip/day.txt")).toBe("day");
  expect(await app.readText("a.txt")).toBe("mine");

  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File(["pasted"], "p.txt"));
    dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  });
  await expect(app.row("p.txt")).toBeVisible();
  expect(await app.readText("p.txt")).toBe("pasted");
});

test("external storage opens once access is granted", async ({ app, page }) => {
  await app.start();
  const drive = diskOf(page, "Stick");
  await drive.write({ "far.txt": "away" });
  // No test can work the system's folder picker, so this answers in its place.
  await (
    await drive.folderAt("")
  ).evaluate((folder) => {
    Object.assign(window, { showDirectoryPicker: async () => folder });
  });

  await app.goTo("External storage");
  await app.button("Grant Access").click();
  await app.run("far.txt", "Duplicate");
  await expect.poll(() => drive.list()).toEqual(["far-2.txt", "far.txt"]);

  await app.goTo("Settings");
  await page.getByRole("switch", { name: "External drive access" }).click();
  await app.button("Back").click();
  await app.goTo("External storage");
  await expect(app.button("Grant Access")).toBeVisible();
});

test("Share hands over a whole selection", async ({ app, page }) => {
  await app.start({ "a.txt": "alpha", "b.txt": "beta" });
  // Chromium has no share sheet on Linux.
  await page.evaluate(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files = [] }: ShareData) => {
        document.title = (
          await Promise.all(files.map((file) => file.text()))
        ).join();
      },
    }),
  );
  await app.run(["a.txt", "b.txt"], "Share");
  await expect(page).toHaveTitle("alpha,beta");
});
