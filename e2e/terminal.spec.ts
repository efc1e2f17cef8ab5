import { diskOf } from "./support/disk";
import { expect, test } from "./support/test";

test("Open in Terminal copies a command in which the folder's name is only text", async ({
  app,
  page,
}) => {
  const name = "it's $(here)";
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  // The system's folder picker can't be driven, so it answers with a folder of the test's.
  await page.addInitScript(() =>
    Object.assign(window, {
      showDirectoryPicker: async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle("Code"),
    }),
  );
  await app.start({ "a.txt": "a" });
  await diskOf(page, "Code").write({ [`${name}/`]: "" });

  await app.run(null, "Open in Terminal");
  await page.getByRole("button", { name: "macOS or Linux terminal" }).click();
  await expect(
    page.getByText("No terminal can reach this folder"),
  ).toBeVisible();

  await app.goTo("Add Folder");
  await app.run(name, "Open in Terminal");
  await page.getByRole("button", { name: "macOS or Linux terminal" }).click();
  await expect(page.getByText("the command is copied")).toBeVisible();
  expect(await copied()).toBe("cd './Code/it'\\''s $(here)'");

  await app.goTo("Settings");
  await page.getByRole("radio", { name: "PowerShell" }).click();
  await app.button("Back").click();
  await app.run(name, "Open in Terminal");
  await expect
    .poll(copied)
    .toBe("Set-Location -LiteralPath './Code/it''s $(here)'");
});
