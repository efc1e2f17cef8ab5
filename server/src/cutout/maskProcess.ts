// The entry of a process that answers one `MaskRequest` with each pixel's opacity.
import { once } from "node:events";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { type MaskRequest, maskSide } from "@/cutout/mask";

/** `[1, 3, side, side]`, in -0.5..0.5. */
const toTensor = (rgb: Uint8Array) => {
  const area = maskSide ** 2;
  const planes = new Float32Array(rgb.length);
  for (let pixel = 0; pixel < area; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      planes[channel * area + pixel] = (rgb[pixel * 3 + channel] - 128) / 256;
    }
  }
  return new Tensor(planes, [1, 3, maskSide, maskSide]);
};

const [{ modelFile, threads, rgb }] = (await once(process, "message")) as [
  MaskRequest,
];
const session = await InferenceSession.create(modelFile, {
  intraOpNumThreads: threads,
  // The defaults of these cost hundreds of megabytes, and pay only on a second run.
  enableCpuMemArena: false,
  enableMemPattern: false,
  graphOptimizationLevel: "extended",
});
const [inputName] = session.inputNames;
const [outputName] = session.outputNames;
const outputs = await session.run({ [inputName]: toTensor(rgb) }, [outputName]);
const opacity = outputs[outputName].data as Float32Array;
process.send?.(Uint8Array.from(opacity, (share) => Math.round(share * 255)));
