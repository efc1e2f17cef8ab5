import { drawText, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("a server that does not answer leads to its setting", async ({
  app,
  page,
}) => {
  await app.start({ "note.png": await drawText("Back at noon") });
  await page.route("**/health", (route) => route.abort());
  await app.run("note.png", "Extract Text");
  await expect(page.getByText("The server is not answering")).toBeVisible();
  await app.button("Server Settings").click();

  await page.unroute("**/health");
  await app.button("Test Connection").click();
  await expect(page.getByText("Connected.")).toBeVisible();
  await app.expectAccessible();
  await app.button("Save").click();
  await app.button("Retry").click();
  await expect(textPane(page)).toContainText("Back at noon");
});

test("a pairing link sets the token once the user agrees, and leaves the address bar", async ({
  app,
  page,
}) => {
  await page.goto("/#pair?token=abc123");
  const probe = page.waitForRequest("**/health");
  await app.button("Use Server").click();
  expect((await probe).headers().authorization).toBe("Bearer abc123");
  expect(page.url()).not.toContain("abc123");
});
