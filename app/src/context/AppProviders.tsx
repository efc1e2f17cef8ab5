import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DialogHost } from "@/common/dialogs/showDialog";
import { queryClient } from "@/common/queryClient";
import { SheetHost } from "@/common/sheet/SheetHost";
import { ToastHost } from "@/common/toast/ToastHost";
import { LayoutProvider } from "@/context/LayoutContext";
import { ThemeProvider } from "@/context/ThemeContext";

export const AppProviders = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LayoutProvider>
            <ThemeProvider>
              <SheetHost>
                {children}
                <ToastHost />
              </SheetHost>
              <DialogHost />
            </ThemeProvider>
          </LayoutProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
