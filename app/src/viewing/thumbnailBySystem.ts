import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { disk } from "@/files/disk";
import { discardCopy } from "@/files/volumes/cachedCopies";

/**
 * A picture's thumbnail from the system's own decoders, so that none of its
 * bytes pass through JavaScript. Null for a kind that they cannot read.
 */
export const thumbnailBySystem = async (path: string, width: number) => {
  const context = ImageManipulator.manipulate(
    (await disk.expose(path)) as string,
  );
  try {
    const image = await context
      .resize({ width })
      .renderAsync()
      .catch(() => null);
    if (!image) return null;
    const { uri, base64 } = await image
      .saveAsync({ format: SaveFormat.WEBP, compress: 0.9, base64: true })
      .finally(() => image.release());
    // It always writes a file too, which would outlive a hidden or deleted picture.
    await discardCopy(uri);
    return `data:image/webp;base64,${base64}`;
  } finally {
    context.release();
  }
};
