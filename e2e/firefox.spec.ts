import { writeFile } from "node:fs/promises";
import { test } from "@playwright/test";
import { launch } from "puppeteer-core";
import { findFirefox } from "../scripts/systemPrograms";
import { scanOf } from "./support/ocr";

// Playwright drives only its own build of Firefox.
test("Firefox imports a scan, makes it searchable and shows its text", async ({
  baseURL,
}) => {
  const scan = test.info().outputPath("scan.pdf");
  await writeFile(scan, await scanOf(["Back at noon"]));
  const browser = await launch({
    browser: "firefox",
    executablePath: findFirefox(),
  });
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(60_000);
    const withText = (text: string) => page.locator(`::-p-text(${text})`);
    await page.goto(String(baseURL));
    // Under automation, Firefox cancels each file chooser before it is answered.
    await page.evaluate(() =>
      addEventListener("cancel", (event) => event.stopPropagation(), true),
    );
    const [chooser] = await Promise.all([
      page.waitForFileChooser(),
      withText("Import").click(),
    ]);
    await chooser.accept([scan]);

    const run = async (action: string) => {
      await page
        .locator('[aria-label^="scan.pdf, "]')
        .click({ button: "right" });
      await page.locator('[role="dialog"] input').fill(action);
      await page.keyboard.press("Enter");
    };
    await run("Make Searchable PDF");
    await page.locator('[aria-label^="scan-"]').wait();
    await run("Extract Text");
    await withText("Back at noon").wait();
  } finally {
    await browser.close();
  }
});
