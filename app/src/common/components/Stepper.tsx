import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Hint } from "@/common/components/Hint";
import { IconButton } from "@/common/components/IconButton";
import { makeStyles } from "@/hooks/makeStyles";

/** A file's place in a run of files. */
export interface Run {
  index: number;
  count: number;
  step: (by: number) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  position: { paddingHorizontal: 16 },
}));

/** Leads to the files before and after the one on show. Children take the place of the count. */
export const Stepper = ({
  index,
  count,
  step,
  children,
}: PropsWithChildren<Run>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-double-left"
        label={t("preview.previous")}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      {children || (
        <Hint role="status" style={styles.position}>
          {t("preview.position", { position: index + 1, total: count })}
        </Hint>
      )}
      <IconButton
        icon="chevron-double-right"
        label={t("preview.next")}
        disabled={index === count - 1}
        onPress={() => step(1)}
      />
    </View>
  );
};
