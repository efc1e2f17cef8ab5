import { Asset, requestPermissionsAsync } from "expo-media-library";
import { t } from "i18next";
import { showToast } from "@/common/toast/toast";
import { exposeFile } from "@/files/expose";
import { discardCopy, toLocalUri } from "@/files/volumes/cachedCopies";

export const addToPhotos = async (paths: string[]) => {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, ["photo"]);
  if (!granted) throw new Error(t("images.photos.refused"));
  for (const path of paths) {
    // Android names the photo after its URI, and before version 11 takes only a path.
    const uri = await toLocalUri(await exposeFile(path));
    await Asset.create(uri).finally(() => discardCopy(uri));
  }
  showToast(t("images.photos.saved", { count: paths.length }));
};
