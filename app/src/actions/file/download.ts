import { Platform } from "react-native";
import type { Action } from "@/actions/types";
import { downloadFile } from "@/files/download";

const download: Action = {
  key: "download",
  group: "file",
  icon: "download-outline",
  label: "browser.download",
  appliesTo: "file",
  run: async ({ entries }) => {
    for (const { path } of entries) await downloadFile(path);
  },
};

/** On a phone, Share does this job. */
export const downloadOnWeb = () => (Platform.OS === "web" ? [download] : []);
