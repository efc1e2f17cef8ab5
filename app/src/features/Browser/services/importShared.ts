import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { t } from "i18next";
import { startImport } from "@/commands/importing";
import { discardPicked, importFiles } from "@/files/importFiles";
import { nameOf, WORKSPACE } from "@/files/paths";
import { showFolder } from "@/navigation/browserStore";

/** Shares that a job has taken. One that fails stays on offer for Retry, since clearing it deletes its files. */
const taken = new Set<string>();

const sharedValues = () => getSharedPayloads().map(({ value }) => value);

/** On Android each call copies the files to the cache afresh. */
const resolveFiles = async () =>
  (await getResolvedSharedPayloadsAsync()).map(
    ({ value, contentUri, originalName }) => ({
      name: originalName ?? nameOf(value),
      data: contentUri ?? value,
    }),
  );

/** Imports into the workspace what another app's share sheet has handed over. */
export const importShared = () => {
  const values = sharedValues();
  const share = values.join("\n");
  if (values.length === 0 || taken.has(share)) return;
  // Resolving a shared link would fetch it, and the app calls only its own server.
  if (!values.every((value) => /^(file|content):/.test(value))) {
    clearSharedPayloads();
    throw new Error(t("browser.onlyFiles"));
  }

  const forget = () => {
    taken.delete(share);
    if (sharedValues().join("\n") === share) clearSharedPayloads();
  };

  taken.add(share);
  showFolder(WORKSPACE);
  startImport(values, async (task) => {
    const files = await resolveFiles();
    try {
      await importFiles(files, WORKSPACE, task);
      forget();
    } catch (error) {
      if (task.signal?.aborted) forget();
      await discardPicked(files);
      throw error;
    }
  });
};
