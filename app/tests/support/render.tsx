import { render } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { Foundations } from "@/app/Foundations";
import { ScreenStack } from "@/app/ScreenStack";
import { queryClient } from "@/common/queryClient";

// Its clean-up timers would keep Jest running.
afterEach(() => queryClient.clear());

/** Renders a screen or a component with the real providers, dialogs, toasts and navigator. */
export const renderScreen = (
  Subject: ComponentType<never>,
  params?: object,
  otherScreens: Record<string, ComponentType<never>> = {},
) =>
  render(
    <Foundations>
      <ScreenStack
        screens={{ Subject, ...otherScreens }}
        first="Subject"
        firstParams={params}
      />
    </Foundations>,
  );
