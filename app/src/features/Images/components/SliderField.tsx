import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import {
  NumberField,
  type NumberFieldProps,
} from "@/features/Images/components/NumberField";

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 16 },
  slider: { flex: 2, height: TOUCH_TARGET + 4 },
});

/** A number that can be typed or dragged. */
export const SliderField = (field: NumberFieldProps) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <NumberField {...field} />
      <Slider
        aria-label={field.label}
        aria-valuenow={field.value}
        value={field.value}
        minimumValue={field.min}
        maximumValue={field.max}
        step={1}
        onValueChange={field.onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
};
