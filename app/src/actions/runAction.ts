import type { Action, Selection } from "@/actions/types";
import { navigate } from "@/app/navigation";
import { attempt } from "@/common/toast/toast";

export const runAction = (action: Action, selection: Selection) =>
  attempt(() =>
    "run" in action
      ? action.run(selection)
      : navigate(action.screen, selection),
  );
