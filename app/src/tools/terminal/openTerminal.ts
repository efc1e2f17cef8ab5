import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { copyText } from "@/common/copyText";
import { choose } from "@/common/dialogs/choose";
import { isWithin, rootOf, WORKSPACE } from "@/files/paths";
import { displayPath, systemPathOf } from "@/files/sources";
import { settings } from "@/storage/settings";
import { runInAndroidTerminal } from "@/tools/terminal/androidTerminal";
import {
  planHandOver,
  type TerminalId,
  terminals,
} from "@/tools/terminal/handOver";

/** The terminals of this platform, as choices. */
export const terminalOptions = () =>
  (Object.keys(terminals) as TerminalId[])
    .filter((id) => terminals[id].platform === Platform.OS)
    .map((value) => ({
      value,
      label: t(`terminal.apps.${value}.name`),
      description: t(`terminal.apps.${value}.how`),
    }));

const handOver = async (id: TerminalId, folder: string) => {
  const app = t(`terminal.apps.${id}.name`);
  const plan = planHandOver(id, {
    systemPath: systemPathOf(folder),
    grantedPath: isWithin(folder, WORKSPACE) ? null : displayPath(folder),
  });
  const explainFailure = (cause: unknown) => {
    throw new Error(t("terminal.notOpened", { app }), { cause });
  };

  if (plan.by === "nothing") throw new Error(t(`terminal.${plan.because}`));
  if (plan.by !== "clipboard") {
    await (
      plan.by === "link"
        ? Linking.openURL(plan.url)
        : runInAndroidTerminal(plan.command)
    ).catch(explainFailure);
    return;
  }
  await copyText(
    plan.command,
    t(`terminal.copied.${plan.then}`, {
      app,
      folder: displayPath(folder),
      source: displayPath(rootOf(folder)),
    }),
  );
};

/** Hands a folder to the default terminal, or to the one that the user picks. */
export const openTerminal = async (folder: string) => {
  const options = terminalOptions();
  const { defaultTerminal } = settings.get();
  const id =
    options.find(({ value }) => value === defaultTerminal)?.value ??
    (await choose({ title: t("terminal.title"), options }));
  if (id) await handOver(id, folder);
};
