import { t } from "i18next";
import { showError, showToast } from "@/common/toast/toast";
import { messageOf } from "@/i18n/messageOf";
import { navigate } from "@/navigation/navigate";
import { isSettingError } from "@/remote/errors";

/** A toast that leads to the server's settings, if they are what the error is about. */
export const showServerError = (error: unknown) =>
  isSettingError(error)
    ? showToast(messageOf(error), {
        label: t("settings.title"),
        run: () => navigate("Server"),
      })
    : showError(error);
