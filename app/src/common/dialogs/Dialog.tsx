import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { Hint } from "@/common/components/Hint";
import { DialogFooter } from "@/common/dialogs/DialogFooter";
import { Overlay } from "@/common/dialogs/Overlay";
import { MAX_TITLE_SCALE } from "@/context/breakpoints";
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
  content: { gap: 16, paddingBottom: 8 },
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
        <ScrollView keyboardShouldPersistTaps="handled">
          <PaperDialog.Title
            aria-level={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </PaperDialog.Title>
          <PaperDialog.Content style={styles.content}>
            <Hint>{message}</Hint>
            {children}
          </PaperDialog.Content>
        </ScrollView>
        <DialogFooter>{buttons}</DialogFooter>
      </View>
    </Overlay>
  );
};
