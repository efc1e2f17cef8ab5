import {
  type ByteSource,
  type ReportProgress,
  saveBytes,
  type SaveOutput,
} from "../bytes";
import { type AddNote, WorkbenchError } from "../errors";
import { androidIcons } from "../icons/androidIcons";
import { iosIcons, macIcons } from "../icons/appleIcons";
import { encodeIco } from "../icons/encodeIco";
import {
  createIconPainter,
  type IconFiles,
  type IconPainter,
  toJson,
} from "../icons/iconPainter";
import {
  ICON_SOURCE_SIDE,
  type IconPlatform,
  isIconSource,
} from "../icons/platforms";
import { readStill } from "../image/assertWhole";
import { redraw } from "../image/canvas";
import { decodeFirstPage } from "../image/decodeImage";
import { fitWithin } from "../image/geometry";

type Input = {
  source: ByteSource;
  platforms: IconPlatform[];
  save: SaveOutput;
  note: AddNote;
  onProgress?: ReportProgress;
};

const FILES: Record<IconPlatform, (painter: IconPainter) => IconFiles> = {
  ios: iosIcons,
  macos: macIcons,
  android: androidIcons,
  windows: (painter) => ({
    "app.ico": encodeIco(painter, [16, 24, 32, 48, 64, 256]),
  }),
  web: (painter) => ({
    "favicon.ico": encodeIco(painter, [16, 32, 48]),
    "apple-touch-icon.png": painter.opaquePng(180),
    "icon-192.png": painter.png(192),
    "icon-512.png": painter.png(512),
    "manifest.webmanifest": toJson({
      icons: [192, 512].map((side) => ({
        src: `icon-${side}.png`,
        sizes: `${side}x${side}`,
        type: "image/png",
      })),
    }),
  }),
};

const toBytes = (file: IconFiles[string]) =>
  typeof file === "string" ? new TextEncoder().encode(file) : file;

export const makeIconSet = async (input: Input) => {
  const { source, platforms, save, note, onProgress } = input;
  const picture = await decodeFirstPage(
    source.name,
    await readStill(source, note),
  );
  const { width, height } = picture;
  if (!isIconSource(picture)) {
    throw new WorkbenchError("notIconSource", { width, height });
  }
  const largest = redraw(picture, fitWithin(picture, ICON_SOURCE_SIDE));
  const painter = createIconPainter(largest.transferToImageBitmap());
  // The disk works on one platform's files while the next one's are drawn.
  let saved = 0;
  const savePlatform = async (platform: IconPlatform) => {
    const files = Object.entries(FILES[platform](painter));
    await Promise.all(
      files.map(async ([path, file]) =>
        saveBytes(save, `${platform}/${path}`, await toBytes(file)),
      ),
    );
    onProgress?.(++saved / platforms.length);
  };
  await Promise.all(platforms.map(savePlatform));
};
