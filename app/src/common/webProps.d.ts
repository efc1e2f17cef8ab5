import type { KeyboardEvent, MouseEvent } from "react";

/** What react-native-web adds to a View. Phones ignore these. */
declare module "react-native" {
  interface ViewStyle {
    touchAction?: "none";
  }

  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyboardEvent<HTMLElement>) => void;
    onContextMenu?: (event: MouseEvent<HTMLElement>) => void;
  }
}
