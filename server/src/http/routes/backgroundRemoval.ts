import { z } from "zod";
import { findMask } from "@/cutout/findMask";
import { createModelLoader } from "@/cutout/modelLoader";
import type { UploadRoute } from "@/http/uploadRoute";
import type { ModelSource } from "@/models/obtainModels";

export const backgroundRemovalRoute = (
  models: ModelSource,
): UploadRoute<unknown> => {
  const loadModel = createModelLoader(models);
  return {
    fieldsSchema: z.object({}),
    reply: async ({ file: bytes, workers, signal }, response) => {
      const rgb = await workers.withPageRoom(() =>
        workers.run("squeezeForMask", bytes),
      );
      const modelFile = await loadModel();
      const png = await workers.withAllRoom(async () => {
        const mask = await findMask(
          { modelFile, threads: workers.size, rgb },
          signal,
        );
        return workers.run("applyMask", { bytes, mask });
      });
      return response.type("png").send(png);
    },
  };
};
