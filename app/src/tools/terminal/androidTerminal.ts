import { startActivityAsync } from "expo-intent-launcher";
import { type Permission, PermissionsAndroid } from "react-native";

const ANDROID_TERMINAL = "jackpal.androidterm";

/** Its "Term here" intent needs a `Uri` extra, and Expo can send only text. */
export const runInAndroidTerminal = async (command: string) => {
  await PermissionsAndroid.request(
    `${ANDROID_TERMINAL}.permission.RUN_SCRIPT` as Permission,
  );
  await startActivityAsync(`${ANDROID_TERMINAL}.RUN_SCRIPT`, {
    packageName: ANDROID_TERMINAL,
    className: `${ANDROID_TERMINAL}.RunScript`,
    extra: { [`${ANDROID_TERMINAL}.iInitialCommand`]: command },
  });
};
