import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { background, runByKey } from "@/features/Browser/services/selections";

export const EmptyFolder = ({ hiddenCount }: { hiddenCount: number }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t("browser.empty.title")}
      message={
        hiddenCount > 0
          ? t("browser.empty.hidden", { count: hiddenCount })
          : t("browser.empty.message")
      }
    >
      <Button
        mode="contained"
        icon="camera-document"
        onPress={() => runByKey("scan", background())}
      >
        {t("scan.title")}
      </Button>
      <Button
        mode="contained-tonal"
        icon="tray-arrow-down"
        onPress={() => runByKey("importFiles", background())}
      >
        {t("browser.import")}
      </Button>
      <Button
        icon="file-plus-outline"
        onPress={() => runByKey("newFile", background())}
      >
        {t("newFile.title")}
      </Button>
    </EmptyState>
  );
};
