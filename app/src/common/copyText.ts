import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "@/common/toast/toast";

/** A browser may refuse, and says so only by its answer. */
export const copyText = async (
  text: string,
  message: string = t("common.copied"),
) => {
  if (!(await setStringAsync(text))) {
    throw new Error(t("quickActions.clipboardRefused"));
  }
  showToast(message);
};
