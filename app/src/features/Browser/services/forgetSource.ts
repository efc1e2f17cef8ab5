import { t } from "i18next";
import { confirm } from "@/common/dialogs/confirm";
import { removeSource, type Source, sourceName } from "@/files/sources";

export const forgetSource = async (source: Source) => {
  const isSure = await confirm({
    title: t("browser.forget.question", { name: sourceName(source) }),
    message: t("browser.forget.message"),
    confirmLabel: t("browser.forget.confirm"),
  });
  if (isSure) await removeSource(source.id);
};
