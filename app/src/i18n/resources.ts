import { browser } from "@/i18n/strings/browser";
import { common } from "@/i18n/strings/common";
import { fileActions } from "@/i18n/strings/fileActions";
import { files } from "@/i18n/strings/files";
import { images } from "@/i18n/strings/images";
import { jobs } from "@/i18n/strings/jobs";
import { menu } from "@/i18n/strings/menu";
import { menuEditor } from "@/i18n/strings/menuEditor";
import { newFile } from "@/i18n/strings/newFile";
import { pdf } from "@/i18n/strings/pdf";
import { picker } from "@/i18n/strings/picker";
import { preview } from "@/i18n/strings/preview";
import { remote } from "@/i18n/strings/remote";
import { settings } from "@/i18n/strings/settings";
import { templates } from "@/i18n/strings/templates";
import { toolkit } from "@/i18n/strings/toolkit";
import { trash } from "@/i18n/strings/trash";
import { workbench } from "@/i18n/strings/workbench";

/** Each name starts its feature's keys: `t("common.cancel")`. */
export const features = {
  browser,
  common,
  fileActions,
  files,
  images,
  jobs,
  menu,
  menuEditor,
  newFile,
  pdf,
  picker,
  preview,
  remote,
  settings,
  templates,
  toolkit,
  trash,
  workbench,
};
