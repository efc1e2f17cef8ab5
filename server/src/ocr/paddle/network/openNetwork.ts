import { readFile } from "node:fs/promises";
import path from "node:path";
import { ANSWER, PIXELS } from "@/ocr/paddle/network/graph";

/** Loads the model in `folder`, as `adapt` rewrites it, and gives the function that runs it. */
export const openNetwork = async <Answer extends Float32Array | Uint8Array>(
  folder: string,
  adapt: (published: Uint8Array) => Uint8Array,
  // An arena saves mapping large tensors anew, but never gives its memory back.
  { hasArena = false } = {},
) => {
  // Imported late, so that a machine it does not run on can use Tesseract.
  const { InferenceSession, Tensor } = await import("onnxruntime-node");
  const published = await readFile(path.join(folder, "inference.onnx"));
  const session = await InferenceSession.create(adapt(published), {
    // Each worker has a core of its own, which beats sharing them all.
    intraOpNumThreads: 1,
    // Patterns are kept for each size of input, and sizes seldom repeat.
    enableMemPattern: false,
    enableCpuMemArena: hasArena,
    logSeverityLevel: 3,
  });
  return async (pixels: Uint8Array, shape: number[]) => {
    const input = new Tensor("uint8", pixels, [1, ...shape]);
    return (await session.run({ [PIXELS]: input }))[ANSWER].data as Answer;
  };
};
