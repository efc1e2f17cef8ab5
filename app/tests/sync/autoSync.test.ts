import { changeSettings, settings } from "@/storage/settings";
import { syncNow, useSyncStatus } from "@/sync/autoSync";
import { readFiles, seedFiles } from "../support/files";

const SYNC = { syncEnabled: true, syncFolder: "/workspace/Cloud" };

test("writes the settings file into the folder and notes the time", async () => {
  await seedFiles({ "Cloud/": "" });
  await changeSettings(SYNC);
  await syncNow();
  expect(Object.keys(await readFiles())).toEqual([
    "Cloud/right-click-settings.json",
  ]);
  expect(settings.get().lastSyncAt).not.toBeNull();
});

test.each([
  ["gone", "/workspace/Cloud", "no longer there"],
  ["on a drive that is away", "/external/Cloud", "not available"],
])(
  "a folder that is %s leaves lastSyncAt as it was",
  async (_, syncFolder, reason) => {
    const lastSyncAt = new Date(0).toISOString();
    await seedFiles({ "a.txt": "a" });
    await changeSettings({ ...SYNC, syncFolder, lastSyncAt });
    await syncNow();
    expect(useSyncStatus.getState().error).toContain(reason);
    expect(settings.get()).toMatchObject({ syncEnabled: true, lastSyncAt });
    expect(await readFiles()).toEqual({ "a.txt": "a" });
  },
);
