import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { Row } from "@/common/components/Row";
import { formatSize } from "@/common/format";
import { attempt } from "@/common/toast/toast";
import { measureFootprint } from "@/features/AppCleanup/services/footprint";
import { uninstall } from "@/features/AppCleanup/services/uninstall";
import { navigate } from "@/navigation/navigate";
import type { LinkedApp } from "@/storage/linkedApps";

export const LinkedAppRow = ({ app }: { app: LinkedApp }) => {
  const { t, i18n } = useTranslation();
  const { id, name, paths } = app;
  const { data, error } = useQuery({
    queryKey: ["footprint", paths],
    queryFn: () => measureFootprint(paths),
    gcTime: 0,
  });
  const footprint =
    data &&
    t("appCleanup.footprint", {
      size: formatSize(data.bytes),
      bytes: data.bytes.toLocaleString(i18n.language),
    });
  return (
    <Row
      title={name}
      description={error?.message ?? footprint ?? t("appCleanup.measuring")}
      onPress={() => navigate("LinkedApp", { id })}
      actions={
        <Button
          accessibilityLabel={t("appCleanup.uninstallNamed", { name })}
          onPress={() => attempt(() => uninstall(app))}
        >
          {t("appCleanup.uninstall")}
        </Button>
      }
    />
  );
};
