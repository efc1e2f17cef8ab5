import { useTranslation } from "react-i18next";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { attempt } from "@/common/toast/toast";
import {
  canGrantFolders,
  grantAccess,
  removeSource,
  useSources,
} from "@/files/sources";

export const ExternalDriveSection = () => {
  const { t } = useTranslation();
  const drive = useSources().find(({ kind }) => kind === "external");
  if (!drive) return null;
  return (
    <Section title={t("settings.storage")}>
      <SwitchRow
        icon="usb-flash-drive-outline"
        title={t("settings.drive.title")}
        description={
          canGrantFolders
            ? t(`settings.drive.${drive.access}`, { name: drive.name })
            : t("browser.grant.unsupported")
        }
        disabled={!canGrantFolders}
        value={drive.access !== "missing"}
        onChange={(isWanted) =>
          attempt(() => (isWanted ? grantAccess : removeSource)(drive.id))
        }
      />
    </Section>
  );
};
