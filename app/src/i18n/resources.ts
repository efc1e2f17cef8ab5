import { common } from "@/i18n/strings/common";
import { files } from "@/i18n/strings/files";
import { jobs } from "@/i18n/strings/jobs";
import { remote } from "@/i18n/strings/remote";
import { settings } from "@/i18n/strings/settings";
import { toolkit } from "@/i18n/strings/toolkit";
import { workbench } from "@/i18n/strings/workbench";

/** Each name starts its feature's keys: `t("common.cancel")`. */
export const features = {
  common,
  files,
  jobs,
  remote,
  settings,
  toolkit,
  workbench,
};
