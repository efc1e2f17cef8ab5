import { useTheme } from "react-native-paper";
import type { AppTheme } from "@/assets/themes";

export const useAppTheme = () => useTheme<AppTheme>();
