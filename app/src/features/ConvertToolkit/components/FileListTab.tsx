import uniqBy from "lodash/uniqBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { IconButton } from "@/common/components/IconButton";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { StartButton } from "@/common/components/StartButton";
import { attempt } from "@/common/toast/toast";
import { MAX_FORM_WIDTH } from "@/context/breakpoints";
import type { Selection } from "@/files/selection";
import type { FileEntry } from "@/files/types";
import { makeStyles } from "@/hooks/makeStyles";
import { navigate } from "@/navigation/navigate";
import { pickFiles } from "@/picking/pick";
import { EntryIcon } from "@/viewing/EntryIcon";

interface FileListTabProps {
  selection: Selection;
  tool: "merge" | "office";
  accepts: (entry: FileEntry) => boolean;
  start: (entries: FileEntry[]) => void;
}

const useStyles = makeStyles(({ colors, layout }) => ({
  tab: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: "center",
  },
  content: { flexGrow: 1, gap: 16, padding: layout.padding },
  about: { color: colors.onSurfaceVariant },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    padding: layout.padding,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));

/** The files that a tool will work on. For a merge, their order can change. */
export const FileListTab = ({
  selection,
  tool,
  accepts,
  start,
}: FileListTabProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [entries, setEntries] = useState(selection.entries.filter(accepts));
  const isMerge = tool === "merge";

  const add = async () => {
    const picked = await pickFiles({
      startIn: selection.folder,
      multiple: true,
      accepts,
    });
    setEntries(uniqBy([...entries, ...picked], "path"));
  };

  const move = (entry: FileEntry, to: number) => {
    const others = entries.filter((other) => other !== entry);
    setEntries([...others.slice(0, to), entry, ...others.slice(to)]);
  };

  const renderRow = (entry: FileEntry, index: number) => {
    const { name } = entry;
    return (
      <Row
        key={entry.path}
        title={name}
        leading={<EntryIcon entry={entry} size={36} />}
        onPress={isMerge ? () => navigate("Preview", { entry }) : undefined}
        actions={
          <>
            {isMerge && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={t("pdf.moveUp", { name })}
                  disabled={index === 0}
                  onPress={() => move(entry, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t("pdf.moveDown", { name })}
                  disabled={index === entries.length - 1}
                  onPress={() => move(entry, index + 1)}
                />
              </>
            )}
            <IconButton
              icon="close"
              label={t("pdf.remove", { name })}
              onPress={() =>
                setEntries(entries.filter((other) => other !== entry))
              }
            />
          </>
        }
      />
    );
  };

  return (
    <View style={styles.tab}>
      <ScrollView contentContainerStyle={styles.content}>
        {entries.length === 0 ? (
          <EmptyState
            icon="file-plus-outline"
            title={t(`pdf.${tool}.empty`)}
            message={t(`pdf.${tool}.about`)}
          />
        ) : (
          <>
            <Text variant="bodyMedium" style={styles.about}>
              {t(`pdf.${tool}.about`)}
            </Text>
            <Section>{entries.map(renderRow)}</Section>
          </>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button icon="plus" onPress={() => attempt(add)}>
          {t("pdf.addFiles")}
        </Button>
        <StartButton
          label={t(`pdf.${tool}.start`)}
          disabled={entries.length < (isMerge ? 2 : 1)}
          start={() => start(entries)}
        />
      </View>
    </View>
  );
};
