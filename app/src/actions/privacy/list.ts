import type { ActionList } from "@/actions/types";

export const privacyActions: ActionList = [];
