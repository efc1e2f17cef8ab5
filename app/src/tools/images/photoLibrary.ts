import { Asset, requestPermissionsAsync } from "expo-media-library";
import { t } from "i18next";
import { exposeFile } from "@/files/expose";
import { discardCopy, toLocalUri } from "@/files/volumes/cachedCopies";
import { startEach } from "@/jobs/startEach";

export const addToPhotos = async (paths: string[]) => {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, ["photo"]);
  if (!granted) throw new Error(t("images.photos.refused"));
  startEach({
    kind: "saveToPhotos",
    title: t("images.photos.title"),
    inputs: paths,
    work: async ([path]) => {
      // Android names the photo after its URI, and before version 11 takes only a path.
      const uri = await toLocalUri(await exposeFile(path));
      await Asset.create(uri).finally(() => discardCopy(uri));
      return [];
    },
    describe: (count) => t("images.photos.saved", { count }),
  });
};
