import { common } from "@/i18n/strings/common";
import { settings } from "@/i18n/strings/settings";

/** Each name starts its feature's keys: `t("common.cancel")`. */
export const features = {
  common,
  settings,
};
