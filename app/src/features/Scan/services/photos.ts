import type { Quad } from "@right-click/common/page/words";
import { launchImageLibraryAsync } from "expo-image-picker";
import { loadPhoto, urisOf } from "@/files/camera";
import { runTask, type TaskResult } from "@/workbench/runTask";

export interface ScanPage {
  /** The picker's copy of the photo, which is read again only to be flattened. */
  uri: string;
  preview: TaskResult<"inspectPhoto">["preview"];
  corners: Quad;
}

export const toScanPage = async (uri: string): Promise<ScanPage> => ({
  uri,
  ...(await runTask("inspectPhoto", { source: await loadPhoto(uri) })),
});

export const choosePhotos = async () =>
  urisOf(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    }),
  );
