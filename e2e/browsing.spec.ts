import { expect, test } from "./support/test";
import { centreOf, touch } from "./support/touch";

test("a folder is sorted, and hidden files wait to be asked for", async ({
  app,
  page,
}) => {
  await app.start({
    "page 10.txt": "1",
    "page 2.txt": "123",
    "Zoo/": "",
    ".secret": "12",
  });
  const names = page.getByTestId("files").getByText(/^(page|Zoo|\.secret)/);
  await expect(names).toHaveText(["Zoo", "page 2.txt", "page 10.txt"]);

  await app.button("View options").click();
  await page.getByRole("switch", { name: "Show Hidden" }).click();
  await page.getByRole("radio", { name: "Size" }).click();
  await expect(page.getByRole("radio", { name: "Size" })).toBeChecked();
  await page.reload();
  await app.button("Show as grid").click();
  await expect(names).toHaveText([
    "Zoo",
    "page 10.txt",
    ".secret",
    "page 2.txt",
  ]);
  await expect(app.row(".secret")).toHaveAccessibleName(/hidden$/);
});

test("Back goes up a folder, to where it was left", async ({ app, page }) => {
  const folders = Array.from({ length: 80 }, (_, number) => [
    `folder ${number}/`,
    "",
  ]);
  await app.start({
    ...Object.fromEntries(folders),
    "folder 79/a.txt": "alpha",
  });
  await app.row("folder 0").waitFor();
  await page.keyboard.press("End");
  await app.open("folder 79");
  await app.open("a.txt");
  await expect(page.getByText("alpha")).toBeVisible();

  await page.goBack();
  await expect(app.row("a.txt")).toBeVisible();
  await page.goBack();
  await expect(app.row("folder 79")).toBeInViewport();

  await app.goTo("Settings");
  await app.button("Back").click();
  await expect(app.row("folder 79")).toBeInViewport();
  await app.longPress("folder 78");
  await expect(app.menu.getByRole("heading")).toHaveText("folder 78");
});

test("search looks through subfolders, whatever the case or accents", async ({
  app,
  page,
}) => {
  await app.start({
    "A/B/Menú del día.txt": "sopa",
    ".private/menu.txt": "",
    "other.txt": "",
  });
  await expect(app.row("A")).toContainText("1 item");
  await app.write({ "A/late.txt": "" });
  await app.button("Search").click();
  await page.getByRole("searchbox").fill("late");
  await expect(app.row("late.txt")).toBeVisible();
  await page.getByRole("searchbox").fill("dia MENU");
  await expect(app.row("Menú del día.txt")).toContainText("Workspace/A/B");
  await page.getByRole("searchbox").fill("menu.txt");
  await expect(page.getByText("No name matches “menu.txt”")).toBeVisible();

  await page.getByRole("searchbox").fill("menu");
  await app.run("Menú del día.txt", "Delete");
  await expect(app.row("Menú del día.txt")).toBeHidden();
  expect(await app.list("A/B")).toEqual([]);
});

test("the language can be changed", async ({ app, page }) => {
  await app.start();
  await app.goTo("Settings");
  await page.getByRole("radio", { name: "Español" }).click();
  await app.button("Atrás").click();
  await expect(page.getByText("Aún no hay archivos")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Aún no hay archivos")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
});

test("a folder's count follows the app, and a pull shows what others changed", async ({
  app,
  page,
}) => {
  await app.start({ "X/a.txt": "", "X/.b": "", "c.txt": "" });
  await expect(app.row("X")).toContainText("1 item");
  await app.run("c.txt", "Move To");
  await page.getByRole("dialog").getByRole("button", { name: "X" }).click();
  await app.button("Move Here").click();
  await expect(app.row("X")).toContainText("2 items");

  await app.write({ "d.txt": "", "X/e.txt": "" });
  const { x, y } = await centreOf(app.row("X"));
  await touch(page, [{ x, y }], async (moveTo) => {
    for (const by of [40, 100, 200]) await moveTo({ x, y: y + by });
  });
  await expect(app.row("d.txt")).toBeVisible();
  await expect(app.row("X")).toContainText("3 items");
});
