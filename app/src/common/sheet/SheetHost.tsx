import { type PropsWithChildren, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { SheetFrame } from "@/common/sheet/SheetFrame";
import { useSheet } from "@/common/sheet/sheetStore";

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Draws the sheet over the app. It is no native modal, so what it starts can present one at once. */
export const SheetHost = ({ children }: PropsWithChildren) => {
  const { sheet, serial, isOpen } = useSheet();
  // Covering restyles the whole screen, which can wait for the sheet's first frame.
  const isCovered = useDeferredValue(isOpen) && isOpen;
  return (
    <>
      <View aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
        {children}
      </View>
      {sheet && <SheetFrame key={serial} {...sheet} isOpen={isOpen} />}
    </>
  );
};
