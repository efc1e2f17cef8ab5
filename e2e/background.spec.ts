import {
  describeImage,
  magick,
  outputOf,
  quarterColours,
  quarters,
} from "./support/media";
import { goOfflineOnceLoaded } from "./support/offline";
import { expect, test } from "./support/test";

/** A dark disc in the middle of a pale ground, clear of each quarter's middle. */
const SUBJECT = magick(
  "-size 600x400 xc:#dde3ea ( -size 160x160 radial-gradient:#802020-#501010 ) -gravity center -composite JPEG:-",
);

test("the server cuts the subject out, and the app fills in behind it", async ({
  app,
  page,
}) => {
  await app.start({ "a.jpg": SUBJECT, "wall.png": quarters() });
  const reply = page.waitForResponse("**/background-removal");
  const save = async (
    name: string,
    fill: string,
    adjust?: () => Promise<void>,
  ) => {
    await app.run("a.jpg", "Remove Background");
    await page.getByRole("radio", { name: fill }).click({ timeout: 90_000 });
    await adjust?.();
    await app.button("Save as PNG").click();
    return outputOf(app, name);
  };

  const cutout = await save("a-background.png", "None");
  expect((await reply).ok()).toBe(true);
  expect(describeImage(cutout)).toBe("PNG 600x400");
  expect(quarterColours(cutout)).toBe("clear clear clear clear");
  const middleOf = (image: Uint8Array) =>
    String(magick("in -format %[hex:p{300,200}] info:", image));
  expect(middleOf(cutout)).toMatch(/^[78].[12].[12].F.$/);

  // The model is slow and would answer the same, so its answer is replayed.
  await page.route("**/background-removal", (route) =>
    route.fulfill({ contentType: "image/png", body: cutout }),
  );

  const solid = await save("a-background-2.png", "Solid", async () => {
    await page.getByRole("textbox", { name: "Colour" }).fill("#ffff00");
    await app.button("Pick: Colour").click();
    await app.expectAccessible();
  });
  expect(quarterColours(solid)).toBe("yellow yellow yellow yellow");
  expect(middleOf(solid)).toMatch(/^[78].[12].[12]./);

  const gradient = await save("a-background-3.png", "Gradient", async () => {
    await page.getByRole("textbox", { name: "First colour" }).fill("#f00");
    await page.getByRole("textbox", { name: "Second colour" }).fill("0000ff");
    await page.getByRole("textbox", { name: "Angle" }).fill("90");
  });
  const edges = magick(
    "in ( +clone -crop 1x0+599+0 ) ( -clone 0 -crop 1x0+0+0 ) -delete 0 +append PNG32:-",
    gradient,
  );
  expect(quarterColours(edges)).toBe("blue red blue red");

  const pictured = await save("a-background-4.png", "Image", async () => {
    await page.getByRole("dialog").getByText("wall.png").click();
  });
  expect(quarterColours(pictured)).toBe("red green blue white");
});

test("offline it needs a connection, and a refusal can be retried", async ({
  app,
  page,
}) => {
  await app.start({ "a.jpg": SUBJECT });
  // Ending a touch's DevTools session would tell the page that it is online.
  await app.longPress("a.jpg");
  await goOfflineOnceLoaded(page);
  await app.menu.getByRole("searchbox").fill("Background");
  await app.menuItem("Remove Background").click();
  await expect(page.getByText("Needs connection")).toBeVisible();

  await page.context().setOffline(false);
  await page.route("**/background-removal", (route) =>
    route.fulfill({ status: 500 }),
  );
  const refusal = page.waitForResponse("**/background-removal");
  await app.button("Retry").click();
  await refusal;
  await expect(page.getByText("Needs connection")).toBeHidden();
  await app.button("Dismiss").click();
  await expect(app.row("a.jpg")).toBeVisible();
  expect(await app.list()).toEqual(["a.jpg"]);
});
