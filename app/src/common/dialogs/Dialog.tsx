import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { Overlay } from "@/common/dialogs/Overlay";
import { MAX_TITLE_SCALE } from "@/context/LayoutContext";
import { makeStyles } from "@/hooks/makeStyles";

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  buttons: ReactNode;
  onDismiss: () => void;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    width: "90%",
    maxWidth: 440,
    maxHeight: "85%",
    margin: "auto",
    borderRadius: 24,
    backgroundColor: colors.elevation.level3,
  },
  content: { gap: 16, padding: 24, paddingBottom: 8 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    padding: 16,
  },
}));

export const Dialog = ({
  title,
  message,
  buttons,
  onDismiss,
  children,
}: DialogProps) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={styles.card}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text
            role="heading"
            aria-level={2}
            variant="titleLarge"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
          <Hint>{message}</Hint>
          {children}
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Overlay>
  );
};
