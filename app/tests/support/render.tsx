import { render } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { AppNavigator } from "@/app/AppNavigator";
import { queryClient } from "@/common/queryClient";
import { AppProviders } from "@/context/AppProviders";

// Its clean-up timers would keep Jest running.
afterEach(() => queryClient.clear());

/** Renders a screen or a component with the real providers, dialogs, toasts and navigator. */
export const renderScreen = (
  Subject: ComponentType<never>,
  params?: object,
  otherScreens: Record<string, ComponentType<never>> = {},
) =>
  render(
    <AppProviders>
      <AppNavigator
        screens={{ Subject, ...otherScreens }}
        first="Subject"
        firstParams={params}
      />
    </AppProviders>,
  );
