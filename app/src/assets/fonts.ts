import regular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import medium from "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf";
import semiBold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import icons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
import { Platform } from "react-native";

/** Each weight is a family of its own: set `fontFamily`, never `fontWeight`. */
export const fontFamilies = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  mono: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export const fontFiles = {
  [fontFamilies.regular]: regular,
  [fontFamilies.medium]: medium,
  [fontFamilies.semiBold]: semiBold,
  "material-community": icons,
};
