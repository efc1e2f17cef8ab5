import { Text } from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";
import { makeStyles } from "@/hooks/makeStyles";

const useStyles = makeStyles(({ colors }) => ({
  block: {
    padding: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
    fontFamily: fontFamilies.mono,
  },
}));

/** Fixed-width text that can be selected. */
export const CodeBlock = ({ text }: { text: string }) => (
  <Text selectable testID="code" variant="bodyMedium" style={useStyles().block}>
    {text.trimEnd()}
  </Text>
);
