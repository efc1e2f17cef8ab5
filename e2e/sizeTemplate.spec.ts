import {
  describeImage,
  magick,
  outputOf,
  quarterColours,
} from "./support/media";
import { expect, test } from "./support/test";

test("acceptance 7: a saved size template makes each of its sizes", async ({
  app,
  page,
}) => {
  const stripes = magick(
    "xc:red xc:lime xc:blue +append -scale 900x300! PNG24:-",
  );
  await app.start({ "art.png": stripes });
  await app.run("art.png", "Resize");
  await app.button("New Template").click();
  await page.getByLabel("Name", { exact: true }).fill("Mine");
  const size = (number: number) =>
    page.getByRole("group", { name: `Size ${number}` });
  const sizes = [
    ["15", "16"],
    ["64", "128"],
    ["600", "200"],
  ];
  for (const [index, [width, height]] of sizes.entries()) {
    if (index > 0) await app.button("Add Size").click();
    await size(index + 1)
      .getByLabel("Width")
      .fill(width);
    await size(index + 1)
      .getByLabel("Height")
      .fill(height);
  }
  await size(3).getByLabel("Suffix").fill("@wide");
  await app.button("Save").click();
  await expect(size(1).getByRole("alert")).toHaveText("From 16 to 4096");
  await app.expectAccessible();
  await size(1).getByLabel("Width").fill("16");
  await app.button("Save").click();
  await expect(page.getByRole("radio", { name: "Mine" })).toBeChecked();

  await page.reload();
  await app.run("art.png", "Resize");
  await page.getByRole("radio", { name: "Mine" }).click();
  await app.expectAccessible();
  await app.button("Generate").click();

  const wide = await outputOf(app, "art@wide.png");
  const tall = await app.readBytes("art-64x128.png");
  expect(describeImage(wide)).toBe("PNG 600x200");
  expect(describeImage(tall)).toBe("PNG 64x128");
  expect(describeImage(await app.readBytes("art-16x16.png"))).toBe("PNG 16x16");
  expect(quarterColours(tall), "the middle fills it").toBe(
    "green green green green",
  );
  expect(await app.list()).toHaveLength(4);
});
