import { navigate } from "@/app/navigation";
import { openFolder } from "@/features/Browser/services/browserStore";
import type { FileEntry } from "@/files/types";

export const openEntry = (entry: FileEntry) =>
  entry.isDir ? openFolder(entry.path) : navigate("Preview", { entry });
