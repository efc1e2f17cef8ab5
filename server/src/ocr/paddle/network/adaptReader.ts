import { type GraphProto, TensorProto_DataType } from "onnx-buf";
import {
  addConstant,
  ANSWER,
  castNode,
  makeNode,
  PIXELS,
  replaceRuns,
  rewriteModel,
} from "@/ocr/paddle/network/graph";
import { computeInIntegers } from "@/ocr/paddle/network/integers";

/** How many of the likeliest classes an adapted reader gives at each step. */
export const OPTIONS_PER_STEP = 5;

/** In grey levels: stretching less than this would only amplify noise. */
const LEAST_CONTRAST = 25;

/** The reader wants three planes that run from -1 to 1. */
const stretchContrast = (graph: GraphProto, input: string) => {
  const number = (name: string, ...values: number[]) =>
    addConstant(graph, name, Float32Array.from(values), [values.length, 1, 1]);
  graph.node.unshift(
    castNode(PIXELS, "levels", "FLOAT"),
    makeNode("ReduceMin", ["levels"], "darkest"),
    makeNode("ReduceMax", ["levels"], "lightest"),
    makeNode("Sub", ["lightest", "darkest"], "range"),
    makeNode("Max", ["range", number("least", LEAST_CONTRAST)], "contrast"),
    makeNode("Div", [number("twos", 2, 2, 2), "contrast"], "gains"),
    makeNode("Sub", ["levels", "darkest"], "lifted"),
    makeNode("Mul", ["lifted", "gains"], "stretched"),
    makeNode("Sub", ["stretched", number("one", 1)], input),
  );
};

/** Only one pooling ties a reader to 48 rows. */
const allowAnyHeight = (graph: GraphProto) =>
  replaceRuns(graph, ["AveragePool"], ([{ input, output }]) => [
    makeNode("ReduceMean", input, "row", { attributes: { axes: [2] } }),
    makeNode("AveragePool", ["row"], output, {
      attributes: { kernel_shape: [1, 2], strides: [1, 2] },
    }),
  ]);

/** The chances of all 18,710 classes would be megabytes of garbage a line. */
const keepLikeliest = (graph: GraphProto, output: string) => {
  const count = addConstant(
    graph,
    "count",
    BigInt64Array.of(BigInt(OPTIONS_PER_STEP)),
  );
  graph.node.push(
    makeNode("TopK", [output, count], ["chances", "indexes"]),
    castNode("indexes", "classes", "FLOAT"),
    makeNode("Concat", ["chances", "classes"], ANSWER, {
      attributes: { axis: 2 },
    }),
  );
};

/**
 * Makes a published reader take `[1, planes, height, width]` bytes of any height
 * and run faster, choosing among `classes` alone. At each step it then gives the
 * chances of the likeliest, followed by their places in `classes`.
 */
export const adaptReader = (bytes: Uint8Array, classes: number[]) =>
  rewriteModel(bytes, TensorProto_DataType.FLOAT, (graph, input, output) => {
    allowAnyHeight(graph);
    computeInIntegers(graph, classes);
    stretchContrast(graph, input);
    keepLikeliest(graph, output);
  });
