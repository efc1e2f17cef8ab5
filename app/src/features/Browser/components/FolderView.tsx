import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/common/components/EmptyState";
import { ErrorState } from "@/common/components/ErrorState";
import { Spinner } from "@/common/components/Spinner";
import { openSheet } from "@/common/sheet/sheetStore";
import { AddButton } from "@/features/Browser/components/AddButton";
import { EmptyFolder } from "@/features/Browser/components/EmptyFolder";
import { FileList } from "@/features/Browser/components/FileList";
import { useIncomingFiles } from "@/features/Browser/hooks/useIncomingFiles";
import type { Listing } from "@/features/Browser/hooks/useListing";
import { useShake } from "@/features/Browser/hooks/useShake";
import { useBrowser } from "@/features/Browser/services/browserStore";
import {
  browserMenu,
  folderTitle,
  selectionAt,
} from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { useIsInFront } from "@/hooks/useIsInFront";
import { settings } from "@/storage/settings";

const Nothing = ({
  isLoading,
  error,
  refresh,
  query,
  hiddenCount,
}: Listing) => {
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (isLoading) return <Spinner />;
  if (query)
    return (
      <EmptyState icon="magnify" title={t("browser.noMatch", { query })} />
    );
  return <EmptyFolder hiddenCount={hiddenCount} />;
};

export const FolderView = ({ listing }: { listing: Listing }) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const isBrowsing = useBrowser(
    ({ selected, query }) => !selected && query === null,
  );
  const opensOnShake = settings.use(
    ({ fallbackTrigger }) => fallbackTrigger === "shake",
  );
  const isActive = useIsInFront();
  const isDragging = useIncomingFiles(isActive);
  useShake(isActive && opensOnShake, () =>
    openSheet(browserMenu(selectionAt(listing.shown))),
  );

  return (
    <View style={styles.fill}>
      <FileList
        listing={listing}
        isActive={isActive}
        empty={<Nothing {...listing} />}
      />
      {isBrowsing && <AddButton />}
      {isDragging && (
        <View pointerEvents="none" style={styles.dropZone}>
          <EmptyState
            icon="tray-arrow-down"
            title={t("browser.drop", { name: folderTitle(listing.folder) })}
          />
        </View>
      )}
    </View>
  );
};
