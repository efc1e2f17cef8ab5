import type { ActionList } from "@/actions/types";

export const devActions: ActionList = [];
