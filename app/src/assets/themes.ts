import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";
import { fontFamilies } from "@/assets/fonts";

/** Colours that Material 3 has no role for. Each is readable as text on any surface. */
interface ExtraColors {
  success: string;
  warning: string;
  warningContainer: string;
  info: string;
}

export type AppColors = MD3Theme["colors"] & ExtraColors;
export type AppTheme = MD3Theme & { colors: AppColors };

const familyOf = (variant: string) => {
  if (variant.startsWith("body") || variant === "default")
    return fontFamilies.regular;
  return /^label|^title(Small|Medium)/.test(variant)
    ? fontFamilies.medium
    : fontFamilies.semiBold;
};

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        fontFamily: familyOf(variant),
        fontWeight: "400",
        letterSpacing: 0,
      },
    ]),
  ) as MD3Theme["fonts"],
});

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#7c3aed",
    onPrimary: "#ffffff",
    primaryContainer: "#ede9fe",
    onPrimaryContainer: "#4c1d95",
    secondary: "#6d28d9",
    secondaryContainer: "#ede9fe",
    onSecondaryContainer: "#4c1d95",
    tertiary: "#a855f7",
    background: "#f8fafc",
    onBackground: "#0f172a",
    surface: "#ffffff",
    onSurface: "#0f172a",
    surfaceVariant: "#f5f3ff",
    onSurfaceVariant: "#475569",
    outline: "#7c8aa0",
    outlineVariant: "#e2e8f0",
    inverseSurface: "#1e293b",
    inverseOnSurface: "#f1f5f9",
    inversePrimary: "#d8b4fe",
    error: "#b91c1c",
    errorContainer: "#fee2e2",
    onErrorContainer: "#7f1d1d",
    backdrop: "rgba(15, 23, 42, 0.45)",
    success: "#166534",
    warning: "#92400e",
    warningContainer: "#fef3c7",
    info: "#0369a1",
    elevation: {
      level0: "transparent",
      level1: "#ffffff",
      level2: "#ffffff",
      level3: "#ffffff",
      level4: "#f5f3ff",
      level5: "#f5f3ff",
    },
  },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    // The accent, #a855f7, is under 4.5:1 as text on a raised surface.
    primary: "#c084fc",
    onPrimary: "#2e1065",
    primaryContainer: "#36275f",
    onPrimaryContainer: "#f3e8ff",
    secondary: "#d8b4fe",
    secondaryContainer: "#36275f",
    onSecondaryContainer: "#f3e8ff",
    tertiary: "#a855f7",
    background: "#0f172a",
    onBackground: "#e2e8f0",
    surface: "#111827",
    onSurface: "#e2e8f0",
    surfaceVariant: "#1e293b",
    onSurfaceVariant: "#a8b4c6",
    outline: "#64748b",
    outlineVariant: "#2a364a",
    inverseSurface: "#e2e8f0",
    inverseOnSurface: "#0f172a",
    inversePrimary: "#6d28d9",
    error: "#fca5a5",
    onError: "#450a0a",
    errorContainer: "#541a1f",
    onErrorContainer: "#fee2e2",
    backdrop: "rgba(2, 6, 23, 0.7)",
    success: "#86efac",
    warning: "#fcd34d",
    warningContainer: "#452a0c",
    info: "#7dd3fc",
    elevation: {
      level0: "transparent",
      level1: "#172033",
      level2: "#1e293b",
      level3: "#1e293b",
      level4: "#243044",
      level5: "#243044",
    },
  },
};
