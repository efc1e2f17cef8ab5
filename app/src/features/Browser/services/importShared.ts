import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { t } from "i18next";
import { showFolder } from "@/features/Browser/services/browserStore";
import { startImport } from "@/features/Browser/services/importing";
import { importFiles } from "@/files/importFiles";
import { nameOf, WORKSPACE } from "@/files/paths";

/** Shares that a job has taken. They stay on offer until it succeeds, since clearing one deletes its files. */
const taken = new Set<string>();

const sharedValues = () => getSharedPayloads().map(({ value }) => value);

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

  taken.add(share);
  showFolder(WORKSPACE);
  startImport(values, async (task) => {
    const files = (await getResolvedSharedPayloadsAsync()).map(
      ({ value, contentUri, originalName }) => ({
        name: originalName ?? nameOf(value),
        data: contentUri ?? value,
      }),
    );
    await importFiles(files, WORKSPACE, task);
    taken.delete(share);
    if (sharedValues().join("\n") === share) clearSharedPayloads();
  });
};
