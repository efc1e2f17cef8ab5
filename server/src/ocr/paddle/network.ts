import path from "node:path";
import type { InferenceSession } from "onnxruntime-node";

const sessions = new Map<string, Promise<InferenceSession>>();

const openSession = async (folder: string) =>
  (await import("onnxruntime-node")).InferenceSession.create(
    path.join(folder, "inference.onnx"),
    {
      intraOpNumThreads: 1,
      enableMemPattern: false,
      logSeverityLevel: 3,
    },
  );

/** Runs the model in `folder` on one picture of `[3, height, width]` values. */
export const runNetwork = async (
  folder: string,
  picture: Float32Array,
  height: number,
  width: number,
) => {
  if (!sessions.has(folder)) sessions.set(folder, openSession(folder));
  const session = await sessions.get(folder)!;
  const { Tensor } = await import("onnxruntime-node");
  const outputs = await session.run({
    x: new Tensor(picture, [1, 3, height, width]),
  });
  const { data, dims } = outputs[session.outputNames[0]];
  return { values: data as Float32Array, dims };
};
