import { Asset, requestPermissionsAsync } from "expo-media-library";
import { t } from "i18next";
import { showToast } from "@/common/toast/toast";
import { exposeFile } from "@/files/expose";

export const addToPhotos = async (paths: string[]) => {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, ["photo"]);
  if (!granted) throw new Error(t("images.photos.refused"));
  for (const path of paths) {
    await Asset.create((await exposeFile(path)).data as string);
  }
  showToast(t("images.photos.saved", { count: paths.length }));
};
