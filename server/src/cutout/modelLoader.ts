import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { ApiError } from "@/apiError";
import { cutoutModel } from "@/models/catalogue";
import {
  explainMissing,
  type ModelSource,
  obtainModels,
} from "@/models/obtainModels";

/** Well inside the app's 60 s, so that it hears why it has to wait. */
const patienceMs = 20_000;

const giveUpWaiting = async () => {
  await setTimeout(patienceMs, undefined, { ref: false });
  throw new ApiError(
    "busy",
    "The model is still being downloaded. Try again shortly.",
  );
};

/** Makes the function that gives IS-Net's file, fetched at its first use. */
export const createModelLoader = (source: ModelSource) => {
  let obtained: Promise<void> | undefined;

  return async () => {
    obtained ??= obtainModels([cutoutModel], source).catch((error: unknown) => {
      obtained = undefined;
      throw new ApiError(
        "model_unavailable",
        `Background removal has no model: ${explainMissing([cutoutModel], error)}`,
      );
    });
    await Promise.race([obtained, giveUpWaiting()]);
    return join(source.folder, cutoutModel.name, cutoutModel.files[0].path);
  };
};
