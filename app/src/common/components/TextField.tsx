import { type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Text } from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";
import { makeStyles } from "@/hooks/makeStyles";

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed-width letters, for code and file contents. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  multiline: { minHeight: 180, textAlignVertical: "top" },
  code: { fontFamily: fontFamilies.mono },
  hint: { color: colors.onSurfaceVariant },
  error: { color: colors.error },
}));

/** A labelled field with its error below it. `style` places the whole field. */
export const TextField = ({
  label,
  hint,
  error,
  isCode,
  style,
  onBlur,
  ...input
}: TextFieldProps) => {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="titleSmall">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={styles.hint.color}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          input.multiline && styles.multiline,
          isCode && styles.code,
        ]}
        {...input}
      />
      {error || hint ? (
        <Text
          role={error ? "alert" : undefined}
          variant="bodySmall"
          style={error ? styles.error : styles.hint}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
};
