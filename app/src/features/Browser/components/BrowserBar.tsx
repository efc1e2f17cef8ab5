import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/common/components/IconButton";
import { SearchField } from "@/common/components/SearchField";
import { TopBar } from "@/common/components/TopBar";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { useLayout } from "@/context/breakpoints";
import { Places } from "@/features/Browser/components/Places";
import type { Listing } from "@/features/Browser/hooks/useListing";
import {
  background,
  browserMenu,
  folderTitle,
} from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { pathsOfEntries } from "@/files/paths";
import {
  select,
  setQuery,
  stopSelecting,
  useBrowser,
} from "@/navigation/browserStore";

interface BrowserBarProps extends Pick<Listing, "folder" | "shown"> {
  isGranted: boolean;
}

/** The top bar: the folder's name, or the selection's count, or the search field. */
export const BrowserBar = ({ folder, shown, isGranted }: BrowserBarProps) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const { isWide } = useLayout();
  const selected = useBrowser((state) => state.selected);
  const query = useBrowser((state) => state.query);
  const name = folderTitle(folder);

  if (selected) {
    const count = shown.filter(({ path }) => selected.has(path)).length;
    const hasAll = count === shown.length;
    return (
      <TopBar
        title={t("browser.selected", { count })}
        leading={
          <IconButton
            icon="close"
            label={t("browser.stopSelecting")}
            onPress={stopSelecting}
          />
        }
        actions={
          <IconButton
            icon={hasAll ? "select-off" : "select-all"}
            label={t(hasAll ? "browser.selectNone" : "browser.selectAll")}
            onPress={() => select(hasAll ? [] : pathsOfEntries(shown))}
          />
        }
      />
    );
  }

  if (query !== null)
    return (
      <View style={styles.searchBar}>
        <IconButton
          icon="close"
          label={t("browser.stopSearching")}
          onPress={() => setQuery(null)}
        />
        <SearchField
          autoFocus
          label={t("browser.searchIn", { name })}
          value={query}
          onChangeText={setQuery}
          style={styles.fill}
        />
      </View>
    );

  return (
    <TopBar
      title={name}
      subtitle={
        shown.length > 0
          ? t("browser.items", { count: shown.length })
          : undefined
      }
      leading={
        !isWide && (
          <IconButton
            icon="menu"
            label={t("browser.places")}
            onPress={() =>
              openSheet({ label: t("browser.places"), content: <Places /> })
            }
          />
        )
      }
      actions={
        isGranted && (
          <>
            <IconButton
              icon="magnify"
              label={t("browser.search")}
              onPress={() => setQuery("")}
            />
            <IconButton
              icon="checkbox-marked-circle-outline"
              label={t("browser.select")}
              disabled={shown.length === 0}
              onPress={() => select([])}
            />
            <IconButton
              icon="dots-vertical"
              label={t("browser.folderActions")}
              onPress={(event) =>
                openSheet(browserMenu(background(), anchorOf(event)))
              }
            />
          </>
        )
      }
    />
  );
};
