import { browser } from "@/i18n/strings/browser";
import { common } from "@/i18n/strings/common";
import { files } from "@/i18n/strings/files";
import { jobs } from "@/i18n/strings/jobs";
import { menu } from "@/i18n/strings/menu";
import { menuEditor } from "@/i18n/strings/menuEditor";
import { newFile } from "@/i18n/strings/newFile";
import { preview } from "@/i18n/strings/preview";
import { remote } from "@/i18n/strings/remote";
import { settings } from "@/i18n/strings/settings";
import { templates } from "@/i18n/strings/templates";
import { toolkit } from "@/i18n/strings/toolkit";
import { workbench } from "@/i18n/strings/workbench";

/** Each name starts its feature's keys: `t("common.cancel")`. */
export const features = {
  browser,
  common,
  files,
  jobs,
  menu,
  menuEditor,
  newFile,
  preview,
  remote,
  settings,
  templates,
  toolkit,
  workbench,
};
