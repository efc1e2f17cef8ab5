import type { Quad } from "@right-click/common/page/words";
import { type Bytes, bytesSource } from "@right-click/workbench/bytes";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { t } from "i18next";
import { platformFiles } from "@/files/volumes/platformFiles";
import { runTask, type TaskResult } from "@/workbench/runTask";

export interface ScanPage {
  /** The picker's copy of the photo, which is read again only to be flattened. */
  uri: string;
  preview: TaskResult<"inspectPhoto">["preview"];
  corners: Quad;
}

export const photoSource = (bytes: Bytes) =>
  bytesSource(t("scan.photo"), bytes);

export const loadPhoto = async (uri: string) =>
  photoSource(new Uint8Array(await (await fetch(uri)).arrayBuffer()));

export const toScanPage = async (uri: string): Promise<ScanPage> => ({
  uri,
  ...(await runTask("inspectPhoto", { source: await loadPhoto(uri) })),
});

/** Removes the picker's copies from the cache. */
export const discardPhotos = (uris: string[]) =>
  Promise.allSettled(uris.map((uri) => platformFiles.discardPicked(uri)));

const urisOf = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri }) => uri);

export const takePhoto = async () => {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error(t("scan.noCamera"));
  return urisOf(await launchCameraAsync({ quality: 1 }));
};

export const choosePhotos = async () =>
  urisOf(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    }),
  );
