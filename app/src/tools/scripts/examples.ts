import { t } from "i18next";
import isMatch from "lodash/isMatch";
import { exampleScripts, examplesIn } from "@/storage/exampleScripts";
import type { Script } from "@/storage/scripts";

const translated = () =>
  examplesIn(t("scripts.examples", { returnObjects: true }));

export const isTranslatedExample = (script: Script) =>
  translated().some((example) => isMatch(script, example));

/** An example that nobody has edited is shown and run in the user's language. */
export const localised = (script: Script): Script => ({
  ...script,
  ...translated()[
    exampleScripts.findIndex((example) => isMatch(script, example))
  ],
});
