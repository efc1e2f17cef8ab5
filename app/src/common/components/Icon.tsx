import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { Text } from "react-native";
import { useTheme } from "react-native-paper";

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A Material Design icon. Screen readers skip it: the text beside it carries the meaning. */
export const Icon = ({ name, size = 24, color }: IconProps) => {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        color: color ?? colors.onSurfaceVariant,
        fontFamily: "material-community",
        fontSize: size,
        lineHeight: size,
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
};
