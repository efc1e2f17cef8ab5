import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { t } from "i18next";
import { useEffect } from "react";
import { AppState } from "react-native";
import { attempt } from "@/common/toast/toast";
import { showFolder } from "@/features/Browser/services/browserStore";
import { importInto } from "@/features/Browser/services/importing";
import { nameOf, WORKSPACE } from "@/files/paths";

const importShared = async () => {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  // Resolving a shared link would fetch it, and the app calls only its own server.
  const areFiles = payloads.every(
    ({ shareType }) => shareType !== "url" && shareType !== "text",
  );
  const resolved = await (
    areFiles
      ? getResolvedSharedPayloadsAsync()
      : Promise.reject(new Error(t("browser.onlyFiles")))
  ).finally(clearSharedPayloads);
  showFolder(WORKSPACE);
  importInto(
    WORKSPACE,
    resolved.flatMap(({ contentUri, originalName }) =>
      contentUri
        ? { name: originalName ?? nameOf(contentUri), data: contentUri }
        : [],
    ),
  );
};

/** Imports what other apps hand over. Returns whether files are being dragged over the app. */
export const useIncomingFiles: (isActive: boolean) => boolean = () => {
  useEffect(() => {
    attempt(importShared);
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && attempt(importShared),
    );
    return () => subscription.remove();
  }, []);
  return false;
};
