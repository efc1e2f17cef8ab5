import type { Action } from "@/actions/types";

export const encryptedZip: Action = {
  key: "encryptedZip",
  group: "privacy",
  icon: "folder-key-outline",
  label: "archive.encryptedZip",
  appliesTo: "any",
  screen: "EncryptedZip",
};
