import { cleanTasks } from "@/clean/tasks";
import { cutoutTasks } from "@/cutout/tasks";
import { documentTasks } from "@/documents/tasks";
import { officeTasks } from "@/office/tasks";
import { inkTasks } from "@/ink/tasks";
import { paddleTasks } from "@/ocr/paddle/tasks";
import { tesseractTasks } from "@/ocr/tesseract/tasks";
import { searchableTasks } from "@/searchable/tasks";

/** All that a worker thread can be asked to do. */
export const tasks = {
  ...cleanTasks,
  ...cutoutTasks,
  ...documentTasks,
  ...officeTasks,
  ...inkTasks,
  ...searchableTasks,
  ...paddleTasks,
  ...tesseractTasks,
};

type Tasks = typeof tasks;
export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<Tasks[Name]>
>;
