import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Touchable } from "@/common/components/Touchable";
import { anchorOf } from "@/common/sheet/anchorOf";
import { openSheet } from "@/common/sheet/sheetStore";
import { attempt } from "@/common/toast/toast";
import { ViewOptions } from "@/features/Browser/components/ViewOptions";
import type { Listing } from "@/features/Browser/hooks/useListing";
import { folderTitle } from "@/features/Browser/services/selections";
import { useBrowserStyles } from "@/features/Browser/styles/useBrowserStyles";
import { ancestorsOf, isRoot } from "@/files/paths";
import { goUp, openFolder } from "@/navigation/browserStore";
import { changeSettings, settings } from "@/storage/settings";

/** The breadcrumb, and how the folder is shown. */
export const PathBar = ({
  folder,
  refresh,
  hasViewOptions,
}: Pick<Listing, "folder" | "refresh"> & { hasViewOptions: boolean }) => {
  const { t } = useTranslation();
  const styles = useBrowserStyles();
  const scroller = useRef<ScrollView>(null);
  const otherView = settings.use(({ view }) =>
    view === "list" ? "grid" : "list",
  );

  return (
    <View style={styles.pathBar}>
      {!isRoot(folder) && (
        <IconButton icon="arrow-left" label={t("browser.up")} onPress={goUp} />
      )}
      <ScrollView
        ref={scroller}
        role="navigation"
        aria-label={t("browser.path")}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.crumbs}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        {ancestorsOf(folder).map((path) => (
          <Fragment key={path}>
            {!isRoot(path) && <Icon name="chevron-right" size={16} />}
            <Touchable
              aria-current={path === folder}
              style={styles.crumb}
              onPress={() => openFolder(path)}
            >
              <Text
                variant="labelLarge"
                numberOfLines={1}
                style={
                  path === folder ? styles.currentCrumbText : styles.crumbText
                }
              >
                {folderTitle(path)}
              </Text>
            </Touchable>
          </Fragment>
        ))}
      </ScrollView>
      {hasViewOptions && (
        <>
          <IconButton
            icon="sort-variant"
            label={t("browser.viewOptions")}
            onPress={(event) =>
              openSheet({
                label: t("browser.viewOptions"),
                content: <ViewOptions onRefresh={refresh} />,
                anchor: anchorOf(event),
              })
            }
          />
          <IconButton
            icon={
              otherView === "grid" ? "view-grid-outline" : "view-list-outline"
            }
            label={t(`browser.showAs.${otherView}`)}
            onPress={() => attempt(() => changeSettings({ view: otherView }))}
          />
        </>
      )}
    </View>
  );
};
