import type { Action } from "@/actions/types";
import { attempt } from "@/common/toast/toast";
import type { Selection } from "@/files/selection";
import { navigate } from "@/navigation/navigate";

export const runAction = (action: Action, selection: Selection) =>
  attempt(() =>
    "run" in action
      ? action.run(selection)
      : navigate(action.screen, selection),
  );
