import isMatch from "lodash/isMatch";
import { v4 as uuid } from "uuid";
import type { Draft } from "@/storage/collection";
import {
  changeScriptState,
  type Script,
  type ScriptFields,
  scripts,
  scriptStates,
} from "@/storage/scripts";
import { isTranslatedExample } from "@/tools/scripts/examples";

/** False for a script that arrived or changed by sync, until it is confirmed. */
export const isApproved = (script: Script) => {
  if (isTranslatedExample(script)) return true;
  const approved = scriptStates.get()[script.id]?.approved;
  return approved !== undefined && isMatch(script, approved);
};

export const approve = ({ id, ...approved }: ScriptFields & { id: string }) =>
  changeScriptState(id, { approved });

/** Saves what the user wrote here, which needs no further approval. */
export const saveScript = async ({
  id = uuid(),
  ...fields
}: Draft<ScriptFields>) => {
  await scripts.save({ id, ...fields });
  await approve({ id, ...fields });
};
