import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ErrorState } from "@/common/components/ErrorState";
import { Spinner } from "@/common/components/Spinner";
import { AddButton } from "@/features/Browser/components/AddButton";
import { EmptyFolder } from "@/features/Browser/components/EmptyFolder";
import { FileList } from "@/features/Browser/components/FileList";
import { TextMatches } from "@/features/Browser/components/TextMatches";
import { UnreadFiles } from "@/features/Browser/components/UnreadFiles";
import type { Listing } from "@/features/Browser/hooks/useListing";
import { searchAsTyped } from "@/features/Browser/services/textMatches";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { useBrowser } from "@/navigation/browserStore";

const Nothing = ({
  isLoading,
  error,
  refresh,
  query,
  hiddenCount,
}: Listing) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (query)
    return (
      <Text role="status" style={styles.searchStatus}>
        {isLoading ? t("browser.searching") : t("browser.noMatch", { query })}
      </Text>
    );
  return isLoading ? <Spinner /> : <EmptyFolder hiddenCount={hiddenCount} />;
};

export const FolderView = ({ listing }: { listing: Listing }) => {
  const styles = useBrowserStyles();
  const isBrowsing = useBrowser(
    ({ selected, query }) => !selected && query === null,
  );
  useEffect(() => searchAsTyped(), []);

  return (
    <View style={styles.fill}>
      <FileList
        listing={listing}
        empty={<Nothing {...listing} />}
        footer={
          listing.query ? (
            <>
              <TextMatches query={listing.query} folder={listing.folder} />
              <UnreadFiles folder={listing.folder} />
            </>
          ) : undefined
        }
      />
      {isBrowsing && <AddButton />}
    </View>
  );
};
