import { createContext, type PropsWithChildren, use } from "react";
import { useWindowDimensions } from "react-native";

export interface Layout {
  breakpoint: "phone" | "tablet" | "desktop";
  /** Whether two panes fit side by side. */
  isWide: boolean;
  padding: number;
  titleSize: number;
}

export const MAX_CONTENT_WIDTH = 1200;
export const MAX_FORM_WIDTH = 720;
export const CARD_RADIUS = 16;
export const TOUCH_TARGET = 44;
/** Titles and bars follow large text only so far, as the systems' own do. */
export const MAX_TITLE_SCALE = 1.3;

const phone: Layout = {
  breakpoint: "phone",
  isWide: false,
  padding: 12,
  titleSize: 22,
};
const tablet: Layout = {
  breakpoint: "tablet",
  isWide: true,
  padding: 16,
  titleSize: 26,
};
const desktop: Layout = {
  breakpoint: "desktop",
  isWide: true,
  padding: 20,
  titleSize: 30,
};

export const layoutFor = (width: number) => {
  if (width >= 1024) return desktop;
  return width >= 768 ? tablet : phone;
};

const CurrentBreakpoint = createContext(phone);

/** Changes only at a breakpoint, so resizing a window restyles nothing. */
export const useLayout = () => use(CurrentBreakpoint);

export const Breakpoints = ({ children }: PropsWithChildren) => (
  <CurrentBreakpoint value={layoutFor(useWindowDimensions().width)}>
    {children}
  </CurrentBreakpoint>
);
