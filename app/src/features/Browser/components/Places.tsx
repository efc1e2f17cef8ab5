import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { IconButton } from "@/common/components/IconButton";
import { MenuRow } from "@/common/components/MenuRow";
import { closeSheetAnd } from "@/common/sheet/sheetStore";
import { sourceIcons } from "@/common/sourceIcons";
import { forgetSource } from "@/features/Browser/services/forgetSource";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { rootOf } from "@/files/paths";
import {
  addFolder,
  canGrantFolders,
  sourceName,
  useSources,
} from "@/files/sources";
import { openFolder, useBrowser } from "@/navigation/browserStore";
import { navigate } from "@/navigation/navigate";

const links = [
  { screen: "Trash", icon: "delete-outline", label: "trash.title" },
  {
    screen: "Templates",
    icon: "file-document-edit-outline",
    label: "templates.title",
  },
  { screen: "MenuEditor", icon: "playlist-edit", label: "menuEditor.title" },
  { screen: "Settings", icon: "cog-outline", label: "settings.title" },
] as const;

const addAndOpen = async () => {
  const path = await addFolder();
  if (path) openFolder(path);
};

/** The sources and the app's own screens: a sidebar on wide screens, a sheet on phones. */
export const Places = () => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const openRoot = useBrowser(({ folder }) => rootOf(folder));

  return (
    <ScrollView
      role="navigation"
      aria-label={t("browser.places")}
      contentContainerStyle={styles.sheetContent}
    >
      <Text variant="labelMedium" style={styles.heading}>
        {t("browser.locations")}
      </Text>
      {useSources().map((source) => (
        <View key={source.id} style={styles.line}>
          <MenuRow
            icon={sourceIcons[source.kind]}
            label={sourceName(source)}
            tone={source.root === openRoot ? "current" : "plain"}
            aria-current={source.root === openRoot}
            style={styles.fill}
            onPress={closeSheetAnd(() => openFolder(source.root))}
          />
          {source.kind === "imported" && (
            <IconButton
              icon="eject-outline"
              label={t("browser.forget.named", { name: sourceName(source) })}
              onPress={closeSheetAnd(() => forgetSource(source))}
            />
          )}
        </View>
      ))}
      {canGrantFolders && (
        <MenuRow
          icon="plus"
          label={t("browser.addFolder")}
          onPress={closeSheetAnd(addAndOpen)}
        />
      )}
      <Text variant="labelMedium" style={styles.heading}>
        {t("browser.manage")}
      </Text>
      {links.map(({ screen, icon, label }) => (
        <MenuRow
          key={screen}
          icon={icon}
          label={t(label)}
          onPress={closeSheetAnd(() => navigate(screen))}
        />
      ))}
    </ScrollView>
  );
};
