import { expect, test } from "./support/test";

test("acceptance 1: a new file is made from a template", async ({
  app,
  page,
}) => {
  await app.start();
  await expect(page.getByText("No files yet")).toBeVisible();
  await app.goTo("Templates");
  await app.button("Add Template").click();
  await app.field("Name").fill("md");
  await app.field("File extension").fill(".md");
  await app.field("Body text").fill("# Título\n");
  await app.button("Save").click();
  await app.button("Edit md").waitFor();

  await page.reload();
  await app.button("New File").click();
  await expect(app.field("Name")).toHaveValue("untitled.md");
  await app.button("Create").click();
  await expect(app.row("untitled.md")).toBeVisible();
  expect(await app.readText("untitled.md")).toBe("# Título\n");

  await app.run(null, "New File");
  await app.button("Create").click();
  await expect(app.row("untitled-2.md")).toBeVisible();
});

test("a name that cannot be used is explained, and kept for mending", async ({
  app,
  page,
}) => {
  await app.start();
  await app.button("New File").click();
  await app.field("Name").fill("a/b.txt");
  await app.button("Create").click();
  await expect(page.getByRole("alert")).toContainText("a/b.txt");
  await expect(app.field("Name")).toHaveValue("a/b.txt");
  expect(await app.list()).toEqual([]);
});
