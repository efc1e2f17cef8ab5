import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import truncate from "lodash/truncate";
import { showToast } from "@/common/toast/toast";

const QUOTED_LENGTH = 60;

/** Copies text and quotes its start, so that the user sees what they have. */
export const copyText = async (text: string, note?: string): Promise<void> => {
  if (!text) return showToast(t("ocr.noText"));
  // A browser may refuse once the press is long past, but allows a fresh one.
  if (!(await setStringAsync(text)))
    return showToast(t("ocr.readyToCopy"), {
      label: t("common.copy"),
      run: () => copyText(text, note),
    });
  const start = truncate(
    text.slice(0, QUOTED_LENGTH * 10).replace(/\s+/g, " "),
    {
      length: QUOTED_LENGTH,
      omission: "…",
    },
  );
  showToast(note ?? t("ocr.copied", { text: start }));
};
