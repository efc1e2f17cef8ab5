import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ColourScheme } from "@/app/ColourScheme";
import { DialogHost } from "@/common/dialogs/showDialog";
import { DoubleTapShield } from "@/common/doubleTap";
import { queryClient } from "@/common/queryClient";
import { SheetHost } from "@/common/sheet/SheetHost";
import { ToastHost } from "@/common/toast/ToastHost";
import { Breakpoints } from "@/context/breakpoints";

export const Foundations = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <Breakpoints>
            <ColourScheme>
              <SheetHost>
                {children}
                <ToastHost />
              </SheetHost>
              <DialogHost />
            </ColourScheme>
          </Breakpoints>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
    <DoubleTapShield />
  </GestureHandlerRootView>
);
