import type * as Native from "./themeSystemParts";

export const themeSystemParts: typeof Native.themeSystemParts = (
  _choice,
  { dark, colors },
) => {
  const { style } = document.documentElement;
  style.colorScheme = dark ? "dark" : "light";
  style.backgroundColor = colors.background;
  style.setProperty("--focus-ring", colors.primary);
  document
    .querySelector("meta[name=theme-color]")
    ?.setAttribute("content", colors.background);
};
