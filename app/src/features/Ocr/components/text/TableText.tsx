import { toTabSeparated } from "@right-click/common/export/spreadsheet";
import { cellTexts } from "@right-click/common/export/text";
import type { Cell, Table } from "@right-click/common/page/layout";
import max from "lodash/max";
import sumBy from "lodash/sumBy";
import unzip from "lodash/unzip";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { attempt } from "@/common/toast/toast";
import {
  LinesText,
  type Marking,
} from "@/features/Ocr/components/text/LinesText";
import { copyAndQuote } from "@/features/Ocr/services/clipboard";
import { useTextStyles } from "@/features/Ocr/styles/useTextStyles";

const LETTER_WIDTH = 9;
const CELL_PADDING = 18;
/** Cells wrap to fit the screen, but never within a word nor below this many letters. */
const LEAST_WRAP = 9;
const AMOUNT = /^\P{L}*\d\P{L}*$/u;

const longest = (texts: string[]) =>
  max(texts.map(({ length }) => length)) ?? 0;

const describeColumn = (texts: string[], fontScale: number) => {
  const filled = texts.filter(Boolean);
  const words = filled.flatMap((text) => text.split(" "));
  const letters = Math.max(
    longest(words),
    Math.min(longest(filled), LEAST_WRAP),
  );
  return {
    holdsAmounts:
      filled.filter((text) => AMOUNT.test(text)).length * 2 > filled.length,
    size: {
      width: letters * LETTER_WIDTH * fontScale + CELL_PADDING,
      flexGrow: longest(filled) - letters + 1,
    },
  };
};

const columnInFocus = ({ rows }: Table, { focus, marksOf }: Marking) => {
  const holdsFocus = ({ lines }: Cell) =>
    lines.some(({ words }) =>
      words.some((word) => marksOf(word).index === focus?.first),
    );
  return focus
    ? (rows.find((row) => row.some(holdsFocus))?.findIndex(holdsFocus) ?? -1)
    : -1;
};

export const TableText = ({
  table,
  ...marking
}: Marking & { table: Table }) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const { fontScale } = useWindowDimensions();
  const columns = unzip(cellTexts(table)).map((texts) =>
    describeColumn(texts, fontScale),
  );
  const scroller = useRef<ScrollView>(null);
  const focused = columnInFocus(table, marking);
  const focusedX =
    focused < 0 ? undefined : sumBy(columns.slice(0, focused), "size.width");

  useEffect(() => {
    if (focusedX !== undefined) scroller.current?.scrollTo({ x: focusedX });
  }, [focusedX]);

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
              copyAndQuote(toTabSeparated(table), t("ocr.table.copied")),
            )
          }
        >
          {t("ocr.table.copy")}
        </Button>
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.grid}
      >
        <View role="table" style={styles.grid}>
          {table.rows.map((cells, row) => (
            <View key={row} role="row" style={styles.row}>
              {columns.map(({ size, holdsAmounts }, column) => (
                <View key={column} role="cell" style={[styles.cell, size]}>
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
