import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Hint } from "@/common/components/Hint";
import { IconButton } from "@/common/components/IconButton";
import { makeStyles } from "@/hooks/makeStyles";

interface StepperProps {
  index: number;
  count: number;
  step: (by: number) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    padding: 4,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));

/** Leads to the files before and after the one on show. */
export const Stepper = ({ index, count, step }: StepperProps) => {
  const { t } = useTranslation();
  return (
    <View style={useStyles().bar}>
      <IconButton
        icon="chevron-left"
        label={t("preview.previous")}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <Hint role="status">
        {t("preview.position", { position: index + 1, total: count })}
      </Hint>
      <IconButton
        icon="chevron-right"
        label={t("preview.next")}
        disabled={index === count - 1}
        onPress={() => step(1)}
      />
    </View>
  );
};
