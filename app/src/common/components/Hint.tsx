import { Text, type TextProps } from "react-native-paper";
import { useAppTheme } from "@/context/useAppTheme";

type HintProps = Omit<TextProps<never>, "children"> & { children?: string };

/** Secondary text. Without any, it takes no room. */
export const Hint = ({ children, style, ...text }: HintProps) => {
  const { colors } = useAppTheme();
  if (!children) return null;
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...text}
    >
      {children}
    </Text>
  );
};
