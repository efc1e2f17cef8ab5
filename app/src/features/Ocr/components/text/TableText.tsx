import { toTabSeparated } from "@right-click/common/export/spreadsheet";
import { cellTexts } from "@right-click/common/export/text";
import type { Table } from "@right-click/common/page/layout";
import clamp from "lodash/clamp";
import unzip from "lodash/unzip";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { attempt } from "@/common/toast/toast";
import {
  LinesText,
  type Marking,
} from "@/features/Ocr/components/text/LinesText";
import { copyText } from "@/features/Ocr/services/clipboard";
import { useTextStyles } from "@/features/Ocr/styles/useTextStyles";

const LETTER_WIDTH = 8.8;
const CELL_PADDING = 22;
/** Longer cells wrap, but an amount never does. */
const MAX_LETTERS = 18;
const AMOUNT = /^\P{L}*\d\P{L}*$/u;

const describeColumn = (texts: string[]) => {
  const filled = texts.filter(Boolean);
  const amounts = filled.filter((text) => AMOUNT.test(text));
  const holdsAmounts = amounts.length * 2 > filled.length;
  const unbroken = holdsAmounts
    ? [...amounts, ...filled.join(" ").split(" ")]
    : filled;
  return {
    holdsAmounts,
    letters: clamp(
      Math.max(...unbroken.map(({ length }) => length)),
      1,
      MAX_LETTERS,
    ),
  };
};

export const TableText = ({
  table,
  ...marking
}: Marking & { table: Table }) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const { fontScale } = useWindowDimensions();
  const columns = unzip(cellTexts(table)).map(describeColumn);

  return (
    <View style={styles.table}>
      <View style={styles.tableBar}>
        <Text variant="labelMedium" style={styles.quiet}>
          {t("ocr.table.size", {
            rows: table.rows.length,
            columns: columns.length,
          })}
        </Text>
        <Button
          icon="table-arrow-right"
          onPress={() =>
            attempt(() =>
              copyText(toTabSeparated(table), t("ocr.table.copied")),
            )
          }
        >
          {t("ocr.table.copy")}
        </Button>
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
        <View role="table" style={styles.grid}>
          {table.rows.map((cells, row) => (
            <View key={row} role="row" style={styles.row}>
              {columns.map(({ letters, holdsAmounts }, column) => (
                <View
                  key={column}
                  role="cell"
                  style={[
                    styles.cell,
                    {
                      width: letters * LETTER_WIDTH * fontScale + CELL_PADDING,
                    },
                  ]}
                >
                  <LinesText
                    {...marking}
                    lines={cells[column].lines}
                    keepsLineBreaks={false}
                    style={[styles.cellText, holdsAmounts && styles.amount]}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};
