import type { ActionList } from "@/actions/types";

export const convertActions: ActionList = [];
