import type { PropsWithChildren } from "react";
import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { DoubleTapShield, oncePerTap } from "@/common/doubleTap";
import { makeStyles } from "@/hooks/makeStyles";
import { useBackHandler } from "@/hooks/useBackHandler";

interface OverlayProps extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop },
}));

/**
 * A layer over the screen that holds the focus. Escape, Back or a tap outside
 * dismisses it. Paper's Modal has no dialog role, and lets the focus out.
 */
export const Overlay = ({ label, onDismiss, children }: OverlayProps) => {
  const styles = useStyles();
  useBackHandler(true, onDismiss);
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
          onPress={oncePerTap(onDismiss)}
          style={[StyleSheet.absoluteFill, styles.dimmed]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
};
