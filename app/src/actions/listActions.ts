import { convertActions } from "@/actions/convert/list";
import { devActions } from "@/actions/dev/list";
import { fileActions } from "@/actions/file/list";
import { imageActions } from "@/actions/image/list";
import { privacyActions } from "@/actions/privacy/list";
import type { Action } from "@/actions/types";

/** Every action there is right now, in the menu's default order. */
export const listActions = (): Action[] =>
  [fileActions, imageActions, convertActions, devActions, privacyActions]
    .flat()
    .flatMap((listed) => (typeof listed === "function" ? listed() : listed));
