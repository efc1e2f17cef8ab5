import { decimalMarkOn, typedCells } from "@right-click/common/export/cells";
import { toTabSeparated } from "@right-click/common/export/pastedTable";
import type { Cell, PageLayout, Table } from "@right-click/common/page/layout";
import { getLocales } from "expo-localization";
import sumBy from "lodash/sumBy";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  Platform,
  type ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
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

/** The first column stays in view unless it would take more of the room than this. */
const MOST_PINNED = 0.5;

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
  page,
  table,
  ...marking
}: Marking & { page: PageLayout; table: Table }) => {
  const { t } = useTranslation();
  const styles = useTextStyles();
  const { fontScale } = useWindowDimensions();
  const { rows, columns } = useMemo(
    () => shapeTable(typedCells(table), fontScale),
    [table, fontScale],
  );
  const sizeOf = (first: number, count: number) => {
    const spanned = columns.slice(first, first + count);
    return {
      width: sumBy(spanned, "width"),
      flexGrow: sumBy(spanned, "growth"),
    };
  };
  const scroller = useRef<ScrollView>(null);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [room, setRoom] = useState(Infinity);
  const isPinned =
    sizeOf(0, columns.length).width > room &&
    columns[0].width < room * MOST_PINNED;
  const pinned = [styles.pinned, { transform: [{ translateX: scrolled }] }];
  const focused = columnInFocus(table, marking);
  const first = Number(isPinned);
  const focusedX =
    focused < first ? undefined : sizeOf(first, focused - first).width;

  useEffect(() => {
    if (focusedX !== undefined) scroller.current?.scrollTo({ x: focusedX });
  }, [focusedX]);

  const copy = () => {
    const marks = {
      page: decimalMarkOn([page]),
      reader: getLocales()[0].decimalSeparator ?? ".",
    };
    return copyAndQuote(toTabSeparated(table, marks), t("ocr.table.copied"));
  };

  return (
    <View style={styles.table}>
      <View style={styles.tableBar}>
        <Text variant="labelMedium" style={styles.quiet}>
          {t("ocr.table.size", {
            rows: rows.length,
            columns: columns.length,
          })}
        </Text>
        <Button icon="table-arrow-right" onPress={() => attempt(copy)}>
          {t("ocr.table.copy")}
        </Button>
      </View>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.grid}
        scrollEventThrottle={1}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { x: scrolled } } }],
          {
            useNativeDriver: Platform.OS !== "web",
          },
        )}
      >
        <View role="table" style={styles.grid}>
          {rows.map((boxes, row) => (
            <View key={row} role="row" style={styles.row}>
              {boxes.map(({ column, cell, goesOn }) => (
                <Animated.View
                  key={column}
                  role={
                    cell.isHeader && cell.text && !goesOn
                      ? "columnheader"
                      : "cell"
                  }
                  aria-colspan={cell.colSpan}
                  style={[
                    styles.cell,
                    sizeOf(column, cell.colSpan),
                    isPinned && column === 0 && cell.colSpan === 1 && pinned,
                    cell.isHeader && styles.headerCell,
                    goesOn && styles.mergedCell,
                  ]}
                >
                  <LinesText
                    {...marking}
                    lines={table.rows[row][column].lines}
                    keepsLineBreaks={false}
                    style={[
                      styles.cellText,
                      cell.isHeader && styles.headerText,
                      cell.amount && styles.amount,
                    ]}
                  />
                </Animated.View>
              ))}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
};
