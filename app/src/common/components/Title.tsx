import { Text, type TextProps } from "react-native-paper";
import { MAX_TITLE_SCALE } from "@/context/breakpoints";

/** The heading of a screen, a dialog or a sheet. */
export const Title = (props: TextProps<never>) => (
  <Text
    role="heading"
    aria-level={2}
    variant="titleLarge"
    maxFontSizeMultiplier={MAX_TITLE_SCALE}
    {...props}
  />
);
