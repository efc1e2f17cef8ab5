import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { messageOf } from "@/i18n/messageOf";

export interface ToastButton {
  label: string;
  run: () => unknown;
}

const GLANCE_MS = 3500;
/** Long enough to read an error, or to decide to undo. */
const LINGER_MS = 8000;

const show = (
  type: "info" | "error",
  message: string,
  button?: ToastButton,
) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { button },
    visibilityTime: button || type === "error" ? LINGER_MS : GLANCE_MS,
  });
};

export const showToast = (message: string, button?: ToastButton) =>
  show("info", message, button);

export const showUndoToast = (message: string, undo: () => unknown) =>
  showToast(message, { label: t("common.undo"), run: undo });

export const showError = (error: unknown) => show("error", messageOf(error));

/** Starts work from an event handler, and shows the error if it fails. */
export const attempt = (work: () => unknown) => {
  (async () => work())().catch(showError);
};
