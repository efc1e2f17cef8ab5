import { type PropsWithChildren, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SheetFrame } from "@/common/sheet/SheetFrame";
import { useSheet } from "@/common/sheet/sheetStore";

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Turns true once a frame has been painted, and false at once. */
const useAfterPaint = (isOn: boolean) => {
  const [wasPainted, setPainted] = useState(false);

  useEffect(() => {
    if (!isOn) return;
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      setPainted(false);
    };
  }, [isOn]);

  return isOn && wasPainted;
};

/** Draws the sheet over the app. It is no native modal, so what it starts can present one at once. */
export const SheetHost = ({ children }: PropsWithChildren) => {
  const { sheet, serial, isOpen } = useSheet();
  // Handing over the focus restyles the whole screen, so it waits for the sheet's first frame.
  const hasFocus = useAfterPaint(isOpen);
  return (
    <>
      {/* If a phone flattened this view, hiding it would detach every screen and the workbench. */}
      <View
        collapsable={false}
        aria-hidden={hasFocus}
        inert={hasFocus}
        style={styles.fill}
      >
        {children}
      </View>
      {sheet && <SheetFrame key={serial} {...sheet} isOpen={hasFocus} />}
    </>
  );
};
