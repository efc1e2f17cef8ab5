import type { PropsWithChildren } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { makeStyles } from "@/hooks/makeStyles";

interface OverlayProps extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
  /** Leaves the screen behind undimmed, as a menu at the pointer does. */
  isClear?: boolean;
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop },
}));

/** A layer over the screen that holds the focus. Escape, Back or a tap outside dismisses it. */
export const Overlay = ({
  label,
  onDismiss,
  isClear,
  children,
}: OverlayProps) => {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={styles.fill}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, !isClear && styles.dimmed]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};
