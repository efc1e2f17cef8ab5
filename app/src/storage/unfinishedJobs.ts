import * as z from "zod";
import { defineValue } from "@/storage/storedValue";

export const FORMAT_NAMES = [
  "txt",
  "md",
  "docx",
  "xlsx",
  "csv",
  "pdf",
  "uprightPdf",
] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

const requestSchema = z.object({
  paths: z.array(z.string()),
  /** What is done with each file once it has been read. */
  goal: z.enum(["read", "copy", ...FORMAT_NAMES]),
});

export type OcrRequest = z.infer<typeof requestSchema>;
export type Goal = OcrRequest["goal"];

/** What running jobs have left to do. It outlives a job only if the app is killed. */
export const unfinishedJobs = defineValue({
  name: "unfinishedOcrJobs",
  schema: z.record(z.string(), requestSchema),
  fallback: {},
});

export const noteUnfinished = (key: string, request: OcrRequest) =>
  unfinishedJobs.update((jobs) => ({ ...jobs, [key]: request }));

/** Gives the request, unless another tab has already taken or finished it. */
export const takeUnfinished = async (key: string) => {
  let taken: OcrRequest | undefined;
  await unfinishedJobs.update(({ [key]: request, ...others }) => {
    taken = request;
    return others;
  });
  return taken;
};
