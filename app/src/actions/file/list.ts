import { downloadOnWeb } from "@/actions/file/download";
import { importFiles } from "@/actions/file/importFiles";
import { importPhotos } from "@/actions/file/importPhotos";
import { newFile } from "@/actions/file/newFile";
import type { ActionList } from "@/actions/types";

export const fileActions: ActionList = [
  newFile,
  importFiles,
  importPhotos,
  downloadOnWeb,
];
