import { useTranslation } from "react-i18next";
import { Screen } from "@/common/components/Screen";

export const BrowserScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t("common.loading")} />;
};
