import { memo, useRef } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { closeSheet, type Sheet } from "@/common/sheet/sheetStore";
import { useSheetFocus } from "@/common/sheet/useSheetFocus";
import { useSheetMotion } from "@/common/sheet/useSheetMotion";
import { makeStyles } from "@/hooks/makeStyles";
import { useBackHandler } from "@/hooks/useBackHandler";

const POPUP_WIDTH = 380;
const EDGE = 8;

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  dimmed: { flex: 1, backgroundColor: colors.backdrop },
  spacer: { flexGrow: 1, minHeight: 24 },
  panel: {
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
    backgroundColor: colors.elevation.level1,
  },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  popup: {
    maxHeight: "96%",
    marginBottom: EDGE,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    boxShadow: "0 12px 40px rgba(2, 6, 23, 0.28)",
  },
  grip: { alignItems: "center", paddingTop: 10, paddingBottom: 10 },
  gripBar: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
}));

export const SheetFrame = memo(
  ({ label, content, anchor, isOpen }: Sheet & { isOpen: boolean }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const window = useWindowDimensions();
    const panel = useRef<View>(null);
    const { drag, backdropStyle, panelStyle } = useSheetMotion(Boolean(anchor));
    useSheetFocus(panel, isOpen);
    useBackHandler(isOpen, closeSheet);

    const width = Math.min(POPUP_WIDTH, window.width - 2 * EDGE);
    const placement = anchor
      ? [
          styles.popup,
          {
            width,
            marginLeft: Math.min(anchor.x, window.width - width - EDGE),
          },
        ]
      : [styles.sheet, { paddingBottom: insets.bottom + EDGE }];
    // A pop-up's spacer shrinks, which lifts it just enough to stay on screen.
    const spacer = anchor
      ? { height: anchor.y, flexShrink: 1 }
      : [styles.spacer, { marginTop: insets.top }];

    return (
      <View
        collapsable={false}
        aria-hidden={!isOpen}
        inert={!isOpen}
        pointerEvents={isOpen ? "auto" : "none"}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closeSheet}
          onContextMenu={(event) => event.preventDefault()}
          style={StyleSheet.absoluteFill}
        >
          {!anchor && <Animated.View style={[styles.dimmed, backdropStyle]} />}
        </Pressable>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.fill}
        >
          <View pointerEvents="none" style={spacer} />
          <Animated.View
            ref={panel}
            role="dialog"
            aria-label={label}
            aria-modal={isOpen}
            tabIndex={-1}
            onAccessibilityEscape={closeSheet}
            style={[styles.panel, placement, panelStyle]}
          >
            {!anchor && (
              <GestureDetector gesture={drag}>
                <View style={styles.grip}>
                  <View style={styles.gripBar} />
                </View>
              </GestureDetector>
            )}
            {content}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    );
  },
);
