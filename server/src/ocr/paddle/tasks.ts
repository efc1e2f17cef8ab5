import { cutIntoRows } from "@/ocr/paddle/orient/cutIntoRows";
import { markText } from "@/ocr/paddle/detect/markText";
import { traceLines } from "@/ocr/paddle/detect/traceLines";
import { preloadReader } from "@/ocr/paddle/read/loadReader";
import { readLines } from "@/ocr/paddle/read/readLines";

export const paddleTasks = {
  markText,
  traceLines,
  cutIntoRows,
  preloadReader,
  readLines,
};
