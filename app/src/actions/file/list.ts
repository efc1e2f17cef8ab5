import { addFavourite } from "@/actions/file/addFavourite";
import { appCleanup } from "@/actions/file/appCleanup";
import { batchRename } from "@/actions/file/batchRename";
import { compress } from "@/actions/file/compress";
import { copy } from "@/actions/file/copy";
import { copyName } from "@/actions/file/copyName";
import { copyPath } from "@/actions/file/copyPath";
import { cut } from "@/actions/file/cut";
import { moveToTrash } from "@/actions/file/delete";
import { downloadOnWeb } from "@/actions/file/download";
import { duplicate } from "@/actions/file/duplicate";
import { extract } from "@/actions/file/extract";
import { favouriteActions } from "@/actions/file/favouriteActions";
import { folderIcon } from "@/actions/file/folderIcon";
import { forceDelete } from "@/actions/file/forceDelete";
import { groupIntoFolder } from "@/actions/file/groupIntoFolder";
import { importFiles } from "@/actions/file/importFiles";
import { importPhotos } from "@/actions/file/importPhotos";
import { moveTo } from "@/actions/file/moveTo";
import { newFile } from "@/actions/file/newFile";
import { newFolder } from "@/actions/file/newFolder";
import { openFavourites } from "@/actions/file/openFavourites";
import { openWith } from "@/actions/file/openWith";
import { paste } from "@/actions/file/paste";
import { properties } from "@/actions/file/properties";
import { rename } from "@/actions/file/rename";
import { share } from "@/actions/file/share";
import type { ActionList } from "@/actions/types";

export const fileActions: ActionList = [
  newFolder,
  newFile,
  importFiles,
  importPhotos,
  cut,
  copy,
  paste,
  duplicate,
  moveTo,
  rename,
  batchRename,
  groupIntoFolder,
  compress,
  extract,
  share,
  downloadOnWeb,
  openWith,
  copyPath,
  copyName,
  properties,
  folderIcon,
  addFavourite,
  openFavourites,
  favouriteActions,
  appCleanup,
  moveToTrash,
  forceDelete,
];
