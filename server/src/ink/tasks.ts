import { surveyInk } from "@/ink/surveyInk";

export const inkTasks = { surveyInk };
