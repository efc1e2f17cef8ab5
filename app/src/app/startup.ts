import { loadAsync } from "expo-font";
import { fontFiles } from "@/assets/fonts";
import { listenForPairing } from "@/features/Server/services/pairing";
import { startFiles } from "@/files/start";
import { applyLanguage } from "@/i18n/i18n";
import { settings } from "@/storage/settings";
import { loadStoredValues } from "@/storage/storedValue";

/** What the first screen cannot do without. */
export const prepare = async () => {
  settings.subscribe(({ language }) => void applyLanguage(language));
  await Promise.allSettled([
    loadAsync(fontFiles),
    loadStoredValues().then(startFiles),
  ]);
};

/** Started together once the first screen is up. A failure is shown as a toast. */
export const startupTasks: readonly (() => unknown)[] = [listenForPairing];
