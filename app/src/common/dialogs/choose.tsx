import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/common/components/Button";
import type { Option } from "@/common/components/Choices";
import { Row } from "@/common/components/Row";
import { Dialog } from "@/common/dialogs/Dialog";
import { showDialog } from "@/common/dialogs/showDialog";

interface Choice<Value> {
  title: string;
  message?: string;
  options: readonly (Option<Value> & { description?: string })[];
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } });

/** Asks for one of a few options. Resolves with null if the user cancels. */
export const choose = <const Value,>({ options, ...question }: Choice<Value>) =>
  showDialog<Value | null>((close) => (
    <Dialog
      {...question}
      onDismiss={() => close(null)}
      buttons={
        <Button onPress={() => close(null)}>{t("common.cancel")}</Button>
      }
    >
      <View style={styles.rows}>
        {options.map(({ value, label, ...row }) => (
          <Row
            key={label}
            title={label}
            onPress={() => close(value)}
            {...row}
          />
        ))}
      </View>
    </Dialog>
  ));
