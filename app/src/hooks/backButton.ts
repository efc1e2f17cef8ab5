import { BackHandler } from "react-native";

/** Takes over the system's Back until the returned function is called. The latest listener wins. */
export const onBackButton = (listener: () => void): (() => void) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};
