import sharp from "sharp";
import { renderSVG } from "uqr";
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

test("a server that wants its token is paired by a photo of its code, or by paste", async ({
  app,
  page,
}) => {
  await app.start({ "note.png": await drawText("Back at noon") });
  await page.route("**/health", (route) =>
    route.request().headers().authorization === "Bearer right"
      ? route.continue()
      : route.fulfill({
          status: 401,
          json: { error: { code: "unauthorized", message: "" } },
        }),
  );
  await app.run("note.png", "Extract Text");
  await expect(page.getByText("npm run phone")).toBeVisible();
  const link = "http://192.0.2.7:3000/trust#pair?token=";

  await app.button("Paste Link").click();
  await app.field("Pairing link").fill(`${link}wrong`);
  await app.button("OK").click();
  await app.button("Use Server").click();
  await expect(page.getByText("token is missing or wrong")).toHaveCount(2);

  // Light on dark, as a terminal may show it.
  const code = renderSVG(`${link}right`, { invert: true, border: 4 });
  const buffer = await sharp(Buffer.from(code)).rotate(12).jpeg().toBuffer();
  const choosing = page.waitForEvent("filechooser");
  await app.button("Scan Code").click();
  await (
    await choosing
  ).setFiles({ name: "code.jpg", mimeType: "image/jpeg", buffer });
  await app.button("Use Server").click();
  await expect(textPane(page)).toContainText("Back at noon");
});
