import type { Ref } from "react";
import {
  type TextInput as NativeInput,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import {
  HelperText,
  Text,
  TextInput,
  type TextInputProps,
} from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "error" | "ref" | "style"
> {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed-width letters, for code and file contents. */
  isCode?: boolean;
  /** Places the whole field. */
  style?: ViewProps["style"];
  ref?: Ref<NativeInput>;
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  outline: { borderRadius: 12 },
  multiline: { minHeight: 180, paddingTop: 12, paddingBottom: 12 },
  code: { fontFamily: fontFamilies.mono },
});

/** Paper's field, with its label above it and its error or hint below. */
export const TextField = ({
  label,
  hint,
  error,
  isCode,
  style,
  ...input
}: TextFieldProps) => (
  <View style={style}>
    <Text aria-hidden variant="titleSmall" style={styles.label}>
      {label}
    </Text>
    <TextInput
      dense
      mode="outlined"
      aria-label={label}
      aria-invalid={Boolean(error)}
      error={Boolean(error)}
      autoCapitalize="none"
      autoCorrect={false}
      outlineStyle={styles.outline}
      contentStyle={[
        input.multiline && styles.multiline,
        isCode && styles.code,
      ]}
      {...input}
    />
    {error || hint ? (
      <HelperText
        role={error ? "alert" : undefined}
        type={error ? "error" : "info"}
        padding="none"
      >
        {error || hint}
      </HelperText>
    ) : null}
  </View>
);
