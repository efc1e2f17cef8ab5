import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/common/components/Icon";
import { MenuRow } from "@/common/components/MenuRow";
import {
  closeSheetAnd,
  openSheet,
  type Point,
} from "@/common/sheet/sheetStore";
import { changeSettings, settings } from "@/storage/settings";
import { FORMAT_NAMES, type FormatName } from "@/storage/unfinishedJobs";
import type { Batch } from "@/text/reading/batch";
import { saveAll } from "@/text/reading/batchOutputs";
import { shareText } from "@/text/reading/clipboard";
import { saveText } from "@/text/reading/ocrJobs";
import { JOINT_FORMATS, plainText } from "@/text/reading/outputs";
import type { Reading } from "@/text/reading/reading";
import { readAgain } from "@/text/result/components/ReadAgainDialog";
import type { ResultView } from "@/text/result/services/resultView";

interface Item {
  icon: IconName;
  label: string;
  /** Makes the item one of a set of choices. */
  isChosen?: boolean;
  run: () => unknown;
}

const FORMAT_ICONS: Record<FormatName, IconName> = {
  txt: "text-box-outline",
  md: "language-markdown-outline",
  docx: "file-word-outline",
  xlsx: "file-excel-outline",
  csv: "table-arrow-right",
  pdf: "file-find-outline",
  uprightPdf: "file-rotate-right-outline",
};

const styles = StyleSheet.create({ menu: { padding: 8 } });

const openMenu = (label: string, items: Item[], anchor?: Point) =>
  openSheet({
    label,
    anchor,
    content: (
      <View role="menu" style={styles.menu}>
        {items.map(({ isChosen, run, ...row }) => (
          <MenuRow
            key={row.label}
            role="menuitem"
            tone={isChosen ? "current" : "plain"}
            accessory={isChosen && <Icon name="check" size={20} />}
            onPress={closeSheetAnd(run)}
            {...row}
          />
        ))}
      </View>
    ),
  });

const formatsFor = ({ state }: Reading) =>
  FORMAT_NAMES.filter(
    (format) =>
      format !== "uprightPdf" ||
      state.getState().summaries.some((page) => page?.isTurned),
  );

export const openExports = (reading: Reading, anchor?: Point) =>
  openMenu(
    t("ocr.export"),
    [
      ...formatsFor(reading).map((format) => ({
        icon: FORMAT_ICONS[format],
        label: t(`ocr.saveAs.${format}`),
        run: () => saveText(reading, format),
      })),
      {
        icon: "share-variant-outline",
        label: t("ocr.shareText"),
        run: async () => shareText(plainText(await reading.loadPages())),
      },
    ],
    anchor,
  );

export const openJointExports = (batch: Batch, anchor?: Point) =>
  openMenu(
    t("ocr.batch.saveAll"),
    JOINT_FORMATS.map((format) => ({
      icon: FORMAT_ICONS[format],
      label: t(`ocr.saveAs.${format}`),
      run: () => saveAll(batch, format),
    })),
    anchor,
  );

export const openOptions = (view: ResultView, anchor?: Point) => {
  const layOut = (
    icon: IconName,
    label: string,
    keepLineBreaks: boolean,
  ): Item => ({
    icon,
    label,
    isChosen: settings.get().keepLineBreaks === keepLineBreaks,
    run: () => changeSettings({ keepLineBreaks }),
  });
  const readPageAgain = () => {
    view.clearFocus();
    return readAgain(view.reading, view.state.getState().pageNumber);
  };
  openMenu(
    t("ocr.options"),
    [
      layOut("format-pilcrow", t("ocr.paragraphs"), false),
      layOut("wrap", t("ocr.lineBreaks"), true),
      { icon: "refresh", label: t("ocr.again.title"), run: readPageAgain },
    ],
    anchor,
  );
};
