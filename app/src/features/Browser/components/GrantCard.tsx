import { useTranslation } from "react-i18next";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { attempt } from "@/common/toast/toast";
import {
  canGrantFolders,
  grantAccess,
  type Source,
  sourceName,
} from "@/files/sources";

const reasonFor = ({ kind, access }: Source) => {
  if (kind === "workspace") return "noStorage";
  if (!canGrantFolders) return "unsupported";
  return access === "lapsed" ? "lapsed" : "missing";
};

/** Stands in for a source that cannot be opened yet. */
export const GrantCard = ({ source }: { source: Source }) => {
  const { t } = useTranslation();
  const reason = reasonFor(source);
  return (
    <EmptyState
      icon="folder-key-outline"
      title={t("browser.grant.title", { name: sourceName(source) })}
      message={t(`browser.grant.${reason}`)}
    >
      {(reason === "lapsed" || reason === "missing") && (
        <Button
          mode="contained"
          onPress={() => attempt(() => grantAccess(source.id))}
        >
          {t("browser.grant.button")}
        </Button>
      )}
    </EmptyState>
  );
};
