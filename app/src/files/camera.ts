import { type Bytes, bytesSource } from "@right-click/workbench/bytes";
import {
  type ImagePickerResult,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { t } from "i18next";
import { platformFiles } from "@/files/volumes/platformFiles";

export const urisOf = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri }) => uri);

export const takePhoto = async () => {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error(t("scan.noCamera"));
  return urisOf(await launchCameraAsync({ quality: 1 }));
};

export const photoSource = (bytes: Bytes) =>
  bytesSource(t("scan.photo"), bytes);

export const loadPhoto = async (uri: string) =>
  photoSource(new Uint8Array(await (await fetch(uri)).arrayBuffer()));

/** Removes the picker's copies from the cache. */
export const discardPhotos = (uris: string[]) =>
  Promise.allSettled(uris.map((uri) => platformFiles.discardPicked(uri)));
