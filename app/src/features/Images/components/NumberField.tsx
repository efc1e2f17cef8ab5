import clamp from "lodash/clamp";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TextField } from "@/common/components/TextField";

export interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

const styles = StyleSheet.create({
  field: { flex: 1, maxWidth: 120 },
});

/** Four digits fit in this, at the usual size of text. */
const LEAST_WIDTH = 72;

/** A whole number in a range. Leaving the field shows the number that was taken. */
export const NumberField = ({
  label,
  value,
  min,
  max,
  onChange,
}: NumberFieldProps) => {
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string>();
  const [shownValue, setShownValue] = useState<number | "awaited">(value);

  // A change that typing did not cause, such as a drag, replaces what was typed.
  if (shownValue !== value) {
    if (shownValue !== "awaited") setTyped(undefined);
    setShownValue(value);
  }

  return (
    <TextField
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      style={[styles.field, { minWidth: LEAST_WIDTH * fontScale }]}
      value={typed ?? String(value)}
      onChangeText={(entered) => {
        const digits = entered.replace(/\D/g, "");
        setTyped(digits);
        setShownValue("awaited");
        if (digits) onChange(clamp(Number(digits), min, max));
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
};
