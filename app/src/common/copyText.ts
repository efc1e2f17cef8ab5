import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast, type ToastButton } from "@/common/toast/toast";

/** A browser may refuse, and says so only by its answer. */
export const copyText = async (
  text: string,
  message: string = t("common.copied"),
  button?: ToastButton,
): Promise<void> => {
  if (await setStringAsync(text)) return showToast(message, button);
  // A browser may refuse once the press is long past, but allows a fresh one.
  showToast(t("common.readyToCopy"), {
    label: t("common.copy"),
    run: () => copyText(text, message),
  });
};
