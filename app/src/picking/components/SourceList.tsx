import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { sourceIcons } from "@/common/sourceIcons";
import {
  addFolder,
  canGrantFolders,
  grantAccess,
  type Source,
  sourceName,
  useSources,
} from "@/files/sources";
import { usePickerStyles } from "@/picking/components/usePickerStyles";

const enter = async ({ id, root, access }: Source) =>
  access === "granted" || (await grantAccess(id)) ? root : null;

export const SourceList = ({
  onOpen,
}: {
  onOpen: (folder: string | null) => void;
}) => {
  const { t } = useTranslation();
  const styles = usePickerStyles();
  const sources = useSources().filter(
    ({ access }) => canGrantFolders || access === "granted",
  );
  const { mutate: open, error } = useMutation({
    mutationFn: (source: Source | null) =>
      source ? enter(source) : addFolder(),
    onSuccess: (folder) => onOpen(folder),
    gcTime: 0,
  });

  return (
    <ScrollView>
      {sources.map((source) => (
        <Row
          key={source.id}
          icon={sourceIcons[source.kind]}
          title={sourceName(source)}
          description={
            source.access === "granted" ? undefined : t("picker.needsAccess")
          }
          onPress={() => open(source)}
        />
      ))}
      {canGrantFolders && (
        <Row
          icon="plus"
          title={t("picker.addFolder")}
          onPress={() => open(null)}
        />
      )}
      {error && (
        <View style={styles.inset}>
          <Notice tone="error" message={error.message} />
        </View>
      )}
    </ScrollView>
  );
};
