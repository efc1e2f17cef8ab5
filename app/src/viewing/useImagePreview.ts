import { useQuery } from "@tanstack/react-query";
import { fileSource } from "@/workbench/fileSource";
import { runTask } from "@/workbench/runTask";

/** A screen-sized picture of an image of any format, and its true size. */
export const useImagePreview = (path: string) =>
  useQuery({
    queryKey: ["imagePreview", path],
    queryFn: async ({ signal }) =>
      runTask("previewImage", { source: await fileSource(path) }, signal),
    gcTime: 0,
  });
