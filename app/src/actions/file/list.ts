import type { ActionList } from "@/actions/types";

export const fileActions: ActionList = [];
