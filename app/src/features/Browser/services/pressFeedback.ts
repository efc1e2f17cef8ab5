import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** Marks the moment that a held finger has opened the menu. */
export const acknowledgeHold = (): void =>
  void impactAsync(ImpactFeedbackStyle.Medium);
