import { useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { fontFamilies } from "@/assets/fonts";
import { Icon } from "@/common/components/Icon";
import { TOUCH_TARGET } from "@/context/breakpoints";
import { useAppTheme } from "@/context/useAppTheme";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

/** Paper's Searchbar fails axe's aria-allowed-role rule, and reads out two buttons that do nothing. */
export const SearchField = ({
  label,
  style,
  ...input
}: TextInputProps & { label: string }) => {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
    </View>
  );
};
