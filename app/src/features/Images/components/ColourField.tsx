import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ColorPicker, {
  colorKit,
  HueSlider,
  Panel1,
} from "reanimated-color-picker";
import { TextField } from "@/common/components/TextField";
import { Touchable } from "@/common/components/Touchable";
import { useImageToolStyles } from "@/features/Images/styles/useImageToolStyles";

interface ColourFieldProps {
  label: string;
  value: string;
  onChange: (hex: string) => void;
}

const HEX = /^#?((?:[\da-f]{3}){1,2})$/i;

const pickerStyles = StyleSheet.create({
  picker: { gap: 12 },
  panel: { height: 120, borderRadius: 12 },
});

/** A colour that is typed as HEX, or picked from the panel under its swatch. */
export const ColourField = ({ label, value, onChange }: ColourFieldProps) => {
  const { t } = useTranslation();
  const styles = useImageToolStyles();
  const [typed, setTyped] = useState<string>();
  const [isOpen, setOpen] = useState(false);
  const pickLabel = t("images.background.pick", { name: label });

  return (
    <>
      <View style={styles.fields}>
        <Touchable
          aria-label={pickLabel}
          aria-expanded={isOpen}
          style={[styles.swatch, { backgroundColor: value }]}
          onPress={() => setOpen(!isOpen)}
        >
          {null}
        </Touchable>
        <TextField
          isCode
          label={label}
          value={typed ?? value.toUpperCase()}
          style={styles.grow}
          onChangeText={(text) => {
            setTyped(text);
            const digits = HEX.exec(text)?.[1];
            if (digits) onChange(colorKit.HEX(`#${digits}`));
          }}
          onBlur={() => setTyped(undefined)}
        />
      </View>
      {isOpen && (
        <ColorPicker
          value={value}
          boundedThumb
          sliderThickness={32}
          style={pickerStyles.picker}
          onCompleteJS={({ hex }) => {
            setTyped(undefined);
            onChange(hex);
          }}
        >
          <Panel1 accessibilityLabel={pickLabel} style={pickerStyles.panel} />
          <HueSlider accessibilityLabel={t("images.background.hue")} />
        </ColorPicker>
      )}
    </>
  );
};
