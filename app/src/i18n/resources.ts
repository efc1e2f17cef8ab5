import { appCleanup } from "@/i18n/strings/appCleanup";
import { archive } from "@/i18n/strings/archive";
import { batchRename } from "@/i18n/strings/batchRename";
import { browser } from "@/i18n/strings/browser";
import { common } from "@/i18n/strings/common";
import { favourites } from "@/i18n/strings/favourites";
import { fileActions } from "@/i18n/strings/fileActions";
import { files } from "@/i18n/strings/files";
import { folderIcon } from "@/i18n/strings/folderIcon";
import { images } from "@/i18n/strings/images";
import { install } from "@/i18n/strings/install";
import { jobs } from "@/i18n/strings/jobs";
import { keptText } from "@/i18n/strings/keptText";
import { menu } from "@/i18n/strings/menu";
import { menuEditor } from "@/i18n/strings/menuEditor";
import { newFile } from "@/i18n/strings/newFile";
import { ocr } from "@/i18n/strings/ocr";
import { pdf } from "@/i18n/strings/pdf";
import { picker } from "@/i18n/strings/picker";
import { preview } from "@/i18n/strings/preview";
import { privacy } from "@/i18n/strings/privacy";
import { quickActions } from "@/i18n/strings/quickActions";
import { remote } from "@/i18n/strings/remote";
import { scan } from "@/i18n/strings/scan";
import { scripts } from "@/i18n/strings/scripts";
import { settings } from "@/i18n/strings/settings";
import { sync } from "@/i18n/strings/sync";
import { templates } from "@/i18n/strings/templates";
import { terminal } from "@/i18n/strings/terminal";
import { toolkit } from "@/i18n/strings/toolkit";
import { trash } from "@/i18n/strings/trash";
import { workbench } from "@/i18n/strings/workbench";

/** Each name starts its feature's keys: `t("common.cancel")`. */
export const features = {
  appCleanup,
  archive,
  batchRename,
  browser,
  common,
  favourites,
  fileActions,
  files,
  folderIcon,
  images,
  install,
  jobs,
  keptText,
  menu,
  menuEditor,
  newFile,
  ocr,
  pdf,
  picker,
  preview,
  privacy,
  quickActions,
  remote,
  scan,
  scripts,
  settings,
  sync,
  templates,
  terminal,
  toolkit,
  trash,
  workbench,
};
