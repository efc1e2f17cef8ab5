import { TensorProto_DataType } from "onnx-buf";
import {
  addConstant,
  ANSWER,
  castNode,
  makeNode,
  PIXELS,
  rewriteModel,
} from "@/ocr/paddle/network/graph";

/** ImageNet's statistics, in the blue, green, red order of the input. */
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];

/**
 * Makes a published detector take `[1, height, width, 3]` bytes of red, green
 * and blue, or of grey with 1, and give a byte for each pixel's likelihood.
 */
export const adaptDetector = (bytes: Uint8Array) =>
  rewriteModel(bytes, TensorProto_DataType.UINT8, (graph, input, output) => {
    const byPlane = (name: string, values: number[]) =>
      addConstant(
        graph,
        name,
        Float32Array.from(values, (value) => 255 * value),
        [3, 1, 1],
      );
    const integer = (name: string, value: bigint) =>
      addConstant(graph, name, BigInt64Array.of(value));
    const [back, past, planeAxis] = [
      integer("back", -1n),
      integer("past", -4n),
      integer("planeAxis", 1n),
    ];
    graph.node.unshift(
      makeNode("Transpose", [PIXELS], "rgb", {
        attributes: { perm: [0, 3, 1, 2] },
      }),
      makeNode("Slice", ["rgb", back, past, planeAxis, back], "bgr"),
      castNode("bgr", "levels", "FLOAT"),
      makeNode("Sub", ["levels", byPlane("mean", MEAN)], "centred"),
      makeNode("Div", ["centred", byPlane("deviation", DEVIATION)], input),
    );
    graph.node.push(
      makeNode(
        "Mul",
        [output, addConstant(graph, "top", Float32Array.of(255))],
        "scaled",
      ),
      castNode("scaled", ANSWER, "UINT8"),
    );
  });
