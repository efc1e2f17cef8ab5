import { readFile } from "node:fs/promises";
import path from "node:path";
import memoize from "lodash/memoize.js";
import { adaptReader } from "@/ocr/paddle/network/adaptReader";

export type Network = { folder: string; kind: "detector" | "reader" };

/** Imported late, so that a machine it does not run on can use Tesseract. */
const loadRuntime = () => import("onnxruntime-node");

const sessionOf = memoize(
  async ({ folder, kind }: Network) => {
    const { InferenceSession } = await loadRuntime();
    const model = await readFile(path.join(folder, "inference.onnx"));
    return InferenceSession.create(
      kind === "reader" ? adaptReader(model) : model,
      {
        // Each worker has a core of its own, which beats sharing them all.
        intraOpNumThreads: 1,
        // Patterns are kept for each size of input, and sizes seldom repeat.
        enableMemPattern: false,
        logSeverityLevel: 3,
      },
    );
  },
  ({ folder }) => folder,
);

/** Runs a network on one picture of `[3, height, width]` values. */
export const runNetwork = async (
  network: Network,
  picture: Float32Array,
  height: number,
  width: number,
) => {
  const { Tensor } = await loadRuntime();
  const session = await sessionOf(network);
  const outputs = await session.run({
    x: new Tensor(picture, [1, 3, height, width]),
  });
  return outputs[session.outputNames[0]].data as Float32Array;
};
