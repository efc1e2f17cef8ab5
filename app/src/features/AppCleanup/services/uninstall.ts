import { startActivityAsync } from "expo-intent-launcher";
import { t } from "i18next";
import { Platform } from "react-native";
import { confirm } from "@/common/dialogs/confirm";
import { formatSize } from "@/common/format";
import { attempt, showToast } from "@/common/toast/toast";
import { measureFootprint } from "@/features/AppCleanup/services/footprint";
import { pathsOfEntries } from "@/files/paths";
import { displayPath } from "@/files/sources";
import { trashItems } from "@/files/trash";
import { startJob } from "@/jobs/jobs";
import { type LinkedApp, linkedApps } from "@/storage/linkedApps";

/** iOS and browsers let no app remove another. */
export const canUninstallApps = Platform.OS === "android";

/** Android asks the user itself. Without a package, its list of apps is the way. */
const openSystemUninstall = ({ packageName }: LinkedApp) =>
  packageName
    ? startActivityAsync("android.intent.action.DELETE", {
        data: `package:${packageName}`,
      })
    : startActivityAsync("android.settings.MANAGE_APPLICATIONS_SETTINGS");

const finish = async (app: LinkedApp, hadFiles: boolean) => {
  const { name } = app;
  const files = t(hadFiles ? "appCleanup.trashed" : "appCleanup.nothingLeft");
  if (!canUninstallApps)
    return showToast(t("appCleanup.removeYourself", { name, files }));
  const isWanted = await confirm({
    title: t("appCleanup.systemTitle", { name }),
    message: t("appCleanup.systemMessage", { files }),
    confirmLabel: t("appCleanup.uninstall"),
  });
  if (isWanted) await openSystemUninstall(app);
};

/** Lists every path, then moves them all to the trash, or none. */
export const uninstall = async (app: LinkedApp) => {
  const { id, name } = app;
  const { items } = await measureFootprint(app.paths);
  const lines = items.map(
    ({ path, bytes }) => `• ${displayPath(path)} (${formatSize(bytes)})`,
  );
  const isConfirmed = await confirm({
    title: t("appCleanup.confirmTitle", { name }),
    message:
      items.length > 0
        ? [t("appCleanup.confirmMessage"), "", ...lines].join("\n")
        : t("appCleanup.nothingLeft"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return;

  const inputs = pathsOfEntries(items);
  startJob({
    kind: "uninstall",
    title: t("appCleanup.deleting", { name }),
    inputs,
    run: async (task) => {
      await trashItems(inputs, task);
      await linkedApps.remove(id);
    },
    onDone: () => attempt(() => finish(app, items.length > 0)),
  });
};
