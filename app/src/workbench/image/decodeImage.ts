import { type Bytes, type ByteSource, readAll } from "../bytes";
import { WorkbenchError } from "../errors";
import type { Picture } from "./canvas";
import { sniffFormat } from "./sniffFormat";

const decodeWithBrowser = (bytes: Bytes) =>
  createImageBitmap(new Blob([bytes]));

const decodeByFormat = async function* (bytes: Bytes) {
  const format = sniffFormat(bytes);
  if (format === "tiff") {
    yield* (await import("./decodeTiff")).decodeTiffPages(bytes);
  } else if (format === "heic") {
    // WebKit reads HEIC itself, and far faster.
    yield decodeWithBrowser(bytes).catch(async () =>
      (await import("./decodeHeic")).decodeHeic(bytes),
    );
  } else {
    yield decodeWithBrowser(bytes);
  }
};

/** Every page of an image, upright and in sRGB. Only a TIFF has several. */
export const decodePages = async function* (
  name: string,
  bytes: Bytes,
): AsyncGenerator<Picture> {
  try {
    yield* decodeByFormat(bytes);
  } catch (error) {
    if (error instanceof WorkbenchError) throw error;
    throw new WorkbenchError("unreadableImage", { name });
  }
};

/** The image as a viewer shows it: upright, in sRGB, and its first page. */
export const decodeImage = async (source: ByteSource) => {
  const { name } = source;
  for await (const page of decodePages(name, await readAll(source))) {
    return page;
  }
  throw new WorkbenchError("unreadableImage", { name });
};
