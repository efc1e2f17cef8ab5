import { loadAsync } from "expo-font";
import { fontFiles } from "@/assets/fonts";
import { followLinkedApps } from "@/features/AppCleanup/services/footprint";
import { offerUnsavedScan } from "@/features/Scan/services/draft";
import { onFileChanges } from "@/files/changes";
import { resumeInterrupted } from "@/files/moves/transaction";
import { followOtherTabsSources, openSources } from "@/files/sources";
import { platformFiles } from "@/files/volumes/platformFiles";
import { applyLanguage } from "@/i18n/i18n";
import { startWebApp } from "@/install/webApp";
import { listenForPairing } from "@/remote/pairing";
import { settings } from "@/storage/settings";
import { loadStoredValues } from "@/storage/storedValue";
import { startAutoSync } from "@/sync/autoSync";
import { startKeptText } from "@/text/kept/searchKeptText";
import { startKeepingCodes } from "@/text/reading/codes";
import { startIndexing } from "@/text/reading/indexer";
import { resumeOcrJobs } from "@/text/reading/ocrJobs";
import { followFavourites } from "@/tools/favouriteItems";

/** What the first screen cannot do without. */
export const prepare = async () => {
  settings.subscribe(({ language }) => void applyLanguage(language));
  await Promise.allSettled([
    loadAsync(fontFiles),
    loadStoredValues().then(openSources),
    // Any later, and it would take the files of a share that started the app.
    platformFiles.discardLeftovers(),
  ]);
};

/** Started together once the first screen is up. A failure is shown as a toast. */
export const startupTasks: readonly (() => unknown)[] = [
  listenForPairing,
  startWebApp,
  followOtherTabsSources,
  () => onFileChanges(followFavourites),
  () => onFileChanges(followLinkedApps),
  resumeOcrJobs,
  offerUnsavedScan,
  startAutoSync,
  startKeptText,
  startIndexing,
  startKeepingCodes,
  // After all that follow the change feed, so that they hear what it finishes.
  resumeInterrupted,
];
