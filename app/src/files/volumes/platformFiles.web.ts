import { mimeTypeOf } from "@/files/names";
import { CHUNK_BYTES } from "@/files/read";
import type { PlatformFile } from "@/files/types";
import type { PlatformFiles } from "@/files/volumes/types";

/** Long enough for a download or a new tab to take hold of its URL. */
const HANDOVER_MS = 60_000;

/** A tab on a blob URL shares the app's origin, so it must run no script. */
const INERT_TYPE =
  /^(image\/(png|jpeg|gif|webp|avif|bmp)|application\/pdf|audio\/.+|video\/.+)$/;
const TEXT_TYPE = /^text\/|json$|xml$/;

const toFile = ({ name, data }: PlatformFile, type = mimeTypeOf(name)) =>
  new File([data], name, { type });

const follow = (file: File, link: Partial<HTMLAnchorElement>) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), link, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), HANDOVER_MS);
};

const download = async (file: PlatformFile) =>
  follow(toFile(file), { download: file.name });

export const platformFiles: PlatformFiles = {
  download,
  toFormPart: toFile,
  discardPicked: async () => {},
  discardLeftovers: async () => {},

  stream:
    ({ data }, { onProgress }) =>
    async (write) => {
      const blob = data as Blob;
      for (let start = 0; start < blob.size; start += CHUNK_BYTES) {
        onProgress?.(start / blob.size);
        const slice = blob.slice(start, start + CHUNK_BYTES);
        await write(new Uint8Array(await slice.arrayBuffer()));
      }
    },

  toUri: (file) => {
    const uri = URL.createObjectURL(toFile(file));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  share: async (shared) => {
    const files = shared.map((file) => toFile(file));
    if (!navigator.canShare?.({ files })) return shared.forEach(download);
    try {
      await navigator.share({ files });
    } catch (error) {
      // Browsers refuse some types only when asked to share them.
      if ((error as Error).name !== "AbortError") shared.forEach(download);
    }
  },

  openWith: async (file) => {
    const type = mimeTypeOf(file.name);
    const newTab = { target: "_blank", rel: "noopener" };
    if (INERT_TYPE.test(type)) return follow(toFile(file), newTab);
    if (!TEXT_TYPE.test(type)) return download(file);
    follow(toFile(file, "text/plain;charset=utf-8"), newTab);
  },
};
