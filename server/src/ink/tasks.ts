import { liftStamps } from "@/ink/stamps/liftStamps";
import { surveyInk } from "@/ink/surveyInk";

export const inkTasks = { liftStamps, surveyInk };
