import { toTabSeparated } from "@right-click/common/export/spreadsheet";
import { cellTexts } from "@right-click/common/export/text";
import type { Cell, Table } from "@right-click/common/page/layout";
import sumBy from "lodash/sumBy";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "@/common/components/Button";
import { attempt } from "@/common/toast/toast";
import { copyAndQuote } from "@/text/reading/clipboard";
import {
  LinesText,
  type Marking,
} from "@/text/result/components/text/LinesText";
import { shapeTable } from "@/text/result/services/tableShape";
import { useTextStyles } from "@/text/result/styles/useTextStyles";

const LETTER_WIDTH = 9;
const CELL_PADDING = 14;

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
  const { rows, columns } = useMemo(
    () => shapeTable(cellTexts(table)),
    [table],
  );
  const sizeOf = (first: number, count: number) => {
    const spanned = columns.slice(first, first + count);
    const letters = sumBy(spanned, "letters") * LETTER_WIDTH * fontScale;
    return {
      width: letters + count * CELL_PADDING,
      flexGrow: sumBy(spanned, "growth"),
    };
  };
  const scroller = useRef<ScrollView>(null);
  const focused = columnInFocus(table, marking);
  const focusedX = focused < 0 ? undefined : sizeOf(0, focused).width;

  useEffect(() => {
    if (focusedX !== undefined) scroller.current?.scrollTo({ x: focusedX });
  }, [focusedX]);

  return (
    <View style={styles.table}>
      <View style={styles.tableBar}>
        <Text variant="labelMedium" style={styles.quiet}>
          {t("ocr.table.size", {
            rows: rows.length,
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
          {rows.map((cells, row) => (
            <View key={row} role="row" style={styles.row}>
              {cells.map(({ column, span }) => (
                <View
                  key={column}
                  role="cell"
                  aria-colspan={span}
                  style={[styles.cell, sizeOf(column, span)]}
                >
                  <LinesText
                    {...marking}
                    lines={table.rows[row][column].lines}
                    keepsLineBreaks={false}
                    style={[
                      styles.cellText,
                      span === 1 &&
                        columns[column].holdsAmounts &&
                        styles.amount,
                    ]}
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
