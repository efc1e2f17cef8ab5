import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { t } from "i18next";
import { showToast } from "@/common/toast/toast";
import { importFiles } from "@/files/importFiles";
import { nameOf } from "@/files/paths";
import type { PlatformFile, Task } from "@/files/types";
import { startJob } from "@/jobs/jobs";

export const startImport = (
  names: string[],
  run: (task: Task) => Promise<unknown>,
) => {
  const count = names.length;
  if (count === 0) return;
  startJob({
    kind: "import",
    title: t("browser.importing", { count }),
    inputs: names,
    run,
    onDone: () => showToast(t("browser.imported", { count })),
  });
};

export const importInto = (folder: string, files: PlatformFile[]) =>
  startImport(
    files.map(({ name }) => name),
    (task) => importFiles(files, folder, task),
  );

export const importFromFiles = async (folder: string) => {
  // On web, `base64` would read each whole file into memory.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  importInto(
    folder,
    (assets ?? []).map(({ name, file, uri }) => ({ name, data: file ?? uri })),
  );
};

export const importFromPhotos = async (folder: string) => {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    // With these two, a photo arrives as it is, not encoded again.
    quality: 1,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  importInto(
    folder,
    (assets ?? []).map(({ fileName, file, uri }) => ({
      name: fileName ?? nameOf(uri),
      data: file ?? uri,
    })),
  );
};
