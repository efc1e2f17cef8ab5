import debounce from "lodash/debounce";
import { AppState } from "react-native";
import { create } from "zustand";
import { followPath, onFileChanges } from "@/files/changes";
import { messageOf } from "@/i18n/messageOf";
import { changeSettings, settings } from "@/storage/settings";
import { folderSyncStore } from "@/sync/syncStore";
import { syncedCollections, syncThrough } from "@/sync/syncThrough";

/** A run of edits, such as dragging in the Menu Editor, is written once. */
const QUIET_MS = 2000;

export const useSyncStatus = create(() => ({
  isRunning: false,
  error: null as string | null,
}));

const syncSoon = debounce(() => void syncNow(), QUIET_MS);

/** A failure is kept for the Browser and Settings to show, and the next run tries again. */
export const syncNow = async () => {
  const { syncEnabled, syncFolder } = settings.get();
  if (!syncEnabled || !syncFolder) return;
  if (useSyncStatus.getState().isRunning) return syncSoon();

  useSyncStatus.setState({ isRunning: true });
  try {
    await syncThrough(folderSyncStore(syncFolder));
    await changeSettings({ lastSyncAt: new Date().toISOString() });
    useSyncStatus.setState({ isRunning: false, error: null });
  } catch (error) {
    useSyncStatus.setState({ isRunning: false, error: messageOf(error) });
  }
};

/** Syncs now, after each edit, and whenever the app comes to the front. */
export const startAutoSync = () => {
  for (const { subscribe } of syncedCollections) subscribe(syncSoon);
  AppState.addEventListener("change", (state) => {
    if (state === "active") void syncNow();
  });
  onFileChanges(async (changes, eventId) => {
    const { syncFolder } = settings.get();
    const now = syncFolder && followPath(syncFolder, changes);
    if (!now || now === syncFolder) return;
    await changeSettings({ syncFolder: now }, eventId);
  });
  return syncNow();
};
