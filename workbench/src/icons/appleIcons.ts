import { encodeIcns } from "./encodeIcns";
import { type IconFiles, type IconPainter, toJson } from "./iconPainter";

/** An asset catalogue's slots: a device, a size in points and its scales. */
type Slots = [idiom: string, points: number[], scales: number[]][];

const IOS_SLOTS: Slots = [
  ["iphone", [20, 29, 40, 60], [2, 3]],
  ["ipad", [20, 29, 40, 76], [1, 2]],
  ["ipad", [83.5], [2]],
  ["ios-marketing", [1024], [1]],
];

const MAC_SLOTS: Slots = [["mac", [16, 32, 128, 256, 512], [1, 2]]];

const appIconSet = (
  slots: Slots,
  paint: (side: number) => IconFiles[string],
) => {
  const files: IconFiles = {};
  const images = slots.flatMap(([idiom, sizes, scales]) =>
    sizes.flatMap((points) =>
      scales.map((scale) => {
        const size = `${points}x${points}`;
        const filename = `icon_${size}${scale > 1 ? `@${scale}x` : ""}.png`;
        files[`AppIcon.appiconset/${filename}`] ??= paint(points * scale);
        return { filename, idiom, scale: `${scale}x`, size };
      }),
    ),
  );
  const contents = { images, info: { author: "xcode", version: 1 } };
  return { ...files, "AppIcon.appiconset/Contents.json": toJson(contents) };
};

export const iosIcons = (painter: IconPainter): IconFiles =>
  appIconSet(IOS_SLOTS, painter.opaquePng);

export const macIcons = (painter: IconPainter): IconFiles => ({
  ...appIconSet(MAC_SLOTS, painter.png),
  "AppIcon.icns": encodeIcns(painter),
});
