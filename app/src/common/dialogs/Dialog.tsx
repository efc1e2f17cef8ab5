import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Hint } from "@/common/components/Hint";
import { Title } from "@/common/components/Title";
import { DialogFooter } from "@/common/dialogs/DialogFooter";
import { Overlay } from "@/common/dialogs/Overlay";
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
          <Title>{title}</Title>
          <Hint>{message}</Hint>
          {children}
        </ScrollView>
        <DialogFooter>{buttons}</DialogFooter>
      </View>
    </Overlay>
  );
};
