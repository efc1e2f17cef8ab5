import { drawText, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("acceptance 8: OCR offline shows Needs connection and creates no file", async ({
  app,
  page,
  context,
}) => {
  // Chromium forgets that it is offline when a long-press's session closes.
  const run = async (action: string) => {
    await app.row("note.png").click({ button: "right" });
    await app.menu.getByRole("searchbox").fill(action);
    await app.menuItem(action).click();
  };
  await app.start({ "note.png": await drawText("Back at noon") });
  await context.setOffline(true);
  await run("Extract Text");
  await expect(page.getByText("Needs connection")).toBeVisible();
  await app.expectAccessible();
  await app.button("Back").click();
  await run("Make Searchable PDF");
  await expect(page.getByText("Needs connection")).toBeVisible();
  expect(await app.list()).toEqual(["note.png"]);

  // Nothing was queued: once online, the only call is the one asked for now.
  const calls: string[] = [];
  page.on("request", (request) => calls.push(request.url()));
  await context.setOffline(false);
  await page.reload();
  await run("Extract Text");
  await expect(textPane(page)).toContainText("Back at noon");
  expect(calls.filter((url) => url.endsWith("/ocr"))).toHaveLength(1);
  expect(await app.list()).toEqual(["note.png"]);
});
