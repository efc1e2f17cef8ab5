import { t } from "i18next";
import truncate from "lodash/truncate";
import { Share } from "react-native";
import { copyText } from "@/common/copyText";
import { showToast, type ToastButton } from "@/common/toast/toast";

const QUOTED_LENGTH = 60;

/** Copies text and quotes its start, so that the user sees what they have. */
export const copyAndQuote = async (
  text: string,
  note?: string,
  button?: ToastButton,
) => {
  if (!text) return showToast(t("ocr.noText"));
  const start = truncate(
    text.slice(0, QUOTED_LENGTH * 10).replace(/\s+/g, " "),
    {
      length: QUOTED_LENGTH,
      omission: "…",
    },
  );
  await copyText(text, note ?? t("ocr.copied", { text: start }), button);
};

/** Hands the text to the share sheet, or to the clipboard where a browser has none. */
export const shareText = (message: string) =>
  Share.share({ message }).catch((error: Error) =>
    error.name === "AbortError" ? undefined : copyAndQuote(message),
  );
