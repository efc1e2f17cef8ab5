import type { ActionList } from "@/actions/types";

export const imageActions: ActionList = [];
