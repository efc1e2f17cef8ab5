import {
  describeImage,
  magick,
  quarterColours,
  quarters,
  runOn,
} from "./support/media";
import { expect, test } from "./support/test";

test("an icon set is what each platform's tools read", async ({
  app,
  page,
}) => {
  await app.start({
    "a.png": magick("in -transparent red PNG32:-", quarters(1200, 1200)),
    "wide.png": quarters(2000, 1200),
  });
  await app.run("wide.png", "Icon Set");
  await expect(page.getByRole("alert")).toContainText(
    "a square of at least 1024 px",
  );
  await expect(app.button("Export")).toBeDisabled();
  await app.button("Back").click();

  await app.run("a.png", "Icon Set");
  await expect(app.button("Export")).toBeEnabled();
  await app.expectAccessible();
  await app.button("Export").click();
  await expect(app.row("a-icons")).toBeVisible();
  const read = (path: string) => app.readBytes(`a-icons/${path}`);

  for (const [platform, slots] of [
    ["ios", 18],
    ["macos", 10],
  ] as const) {
    const set = `${platform}/AppIcon.appiconset`;
    const { images } = JSON.parse(String(await read(`${set}/Contents.json`)));
    expect(images).toHaveLength(slots);
    for (const { filename, size, scale } of images) {
      const side = parseFloat(size) * parseFloat(scale);
      const found = magick(
        "in -format %wx%h,%A info:",
        await read(`${set}/${filename}`),
      );
      const hasAlpha =
        platform === "ios" ? "(False|Undefined)" : "(True|Blend)";
      expect(String(found)).toMatch(
        new RegExp(`^${side}x${side},${hasAlpha}$`),
      );
    }
  }

  const icns = await read("macos/AppIcon.icns");
  for (const side of [16, 32, 256, 1024]) {
    const icon = runOn(icns, "icns2png -x in", `in_${side}x${side}x32.png`);
    expect(quarterColours(icon)).toBe("clear green blue white");
  }
  const ico = await read("windows/app.ico");
  expect(String(magick("ICO:in -format %w, info:", ico))).toBe(
    "16,24,32,48,64,256,",
  );
  expect(quarterColours(magick("ICO:in[5] PNG32:-", ico))).toBe(
    "clear green blue white",
  );

  const mipmap = "android/res/mipmap-xxhdpi/ic_launcher";
  expect(describeImage(await read(`${mipmap}.png`))).toBe("PNG 144x144");
  expect(describeImage(await read(`${mipmap}_foreground.png`))).toBe(
    "PNG 324x324",
  );
  for (const { src, sizes } of JSON.parse(
    String(await read("web/manifest.webmanifest")),
  ).icons) {
    expect(describeImage(await read(`web/${src}`))).toBe(`PNG ${sizes}`);
  }
});
