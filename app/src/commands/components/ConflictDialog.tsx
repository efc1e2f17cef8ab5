import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Fact } from "@/commands/components/Fact";
import { Button } from "@/common/components/Button";
import { Row } from "@/common/components/Row";
import { SwitchRow } from "@/common/components/SwitchRow";
import { Dialog } from "@/common/dialogs/Dialog";
import { describeEntry } from "@/common/format";
import type { Resolution } from "@/files/transfer";
import type { FileEntry } from "@/files/types";

export type ConflictAnswer = { resolution: Resolution; isForAll: boolean };

type ConflictDialogProps = {
  incoming: FileEntry;
  existing: FileEntry;
  remaining: number;
  onClose: (answer: ConflictAnswer | null) => void;
};

const CHOICES = [
  { resolution: "keepBoth", icon: "file-multiple-outline" },
  { resolution: "replace", icon: "file-replace-outline" },
  { resolution: "skip", icon: "debug-step-over" },
] as const;

const styles = StyleSheet.create({
  facts: { gap: 4 },
  rows: { marginHorizontal: -16 },
});

export const ConflictDialog = ({
  incoming,
  existing,
  remaining,
  onClose,
}: ConflictDialogProps) => {
  const { t } = useTranslation();
  const [isForAll, setForAll] = useState(false);
  const cancel = () => onClose(null);

  return (
    <Dialog
      title={t("files.errors.exists", { name: existing.name })}
      onDismiss={cancel}
      buttons={<Button onPress={cancel}>{t("common.cancel")}</Button>}
    >
      <View style={styles.facts}>
        <Fact
          label={t("fileActions.conflict.existing")}
          value={describeEntry(existing)}
        />
        <Fact
          label={t("fileActions.conflict.incoming")}
          value={describeEntry(incoming)}
        />
      </View>
      <View style={styles.rows}>
        {remaining > 0 && (
          <SwitchRow
            title={t("fileActions.conflict.forAll", { total: remaining + 1 })}
            value={isForAll}
            onChange={setForAll}
          />
        )}
        {CHOICES.map(({ resolution, icon }) => (
          <Row
            key={resolution}
            icon={icon}
            title={t(`fileActions.conflict.${resolution}`)}
            description={t(`fileActions.conflict.${resolution}Hint`)}
            onPress={() => onClose({ resolution, isForAll })}
          />
        ))}
      </View>
    </Dialog>
  );
};
