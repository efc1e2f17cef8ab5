import { runOn } from "./support/media";
import { scanOf, textPane } from "./support/ocr";
import { expect, test } from "./support/test";

test("an encrypted PDF asks for its password each time it is opened", async ({
  app,
  page,
}) => {
  const plain = await scanOf(["Salary review", "Second sheet"]);
  await app.start({
    "pay.pdf": runOn(plain, "qpdf --encrypt sesame owner 256 -- in -"),
  });
  await app.run("pay.pdf", "Extract Text");
  await page.getByLabel("Password", { exact: true }).fill("sesame");
  await app.button("OK").click();
  await expect(textPane(page)).toContainText(/Salary review.*Second sheet/s);

  await textPane(page).getByText("Salary review").click();
  await app.field("Line").fill("Salary preview");
  await app.button("Save").click();
  await expect(textPane(page)).toContainText("Salary preview");
  const question = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await app.button("Back").click();
  await expect(page.getByRole("dialog")).toContainText("is not kept");
  await app.button("Discard").click();
  await app.run("pay.pdf", "Extract Text");
  await expect(page.getByLabel("Password", { exact: true })).toBeVisible();
});

test("a preview asks once for a password, and forgets it on closing", async ({
  app,
  page,
}) => {
  const plain = await scanOf(["Salary review"]);
  await app.start({
    "pay.pdf": runOn(plain, "qpdf --encrypt sesame owner 256 -- in -"),
  });
  const password = page.getByLabel("Password", { exact: true });
  await app.open("pay.pdf");
  await password.fill("sesame");
  await app.button("OK").click();
  await app.button("Text").click();
  await app.button("Copy All").waitFor();
  await app.button("Back").click();
  await app.open("pay.pdf");
  await expect(password).toBeVisible();
});
