import type { GraphProto, NodeProto } from "onnx-buf";
import {
  addConstant,
  floatsOf,
  makeNode,
  replaceRuns,
  RUNTIME_DOMAIN,
} from "@/ocr/paddle/network/graph";

/** Seven bits: with eight, AVX2's 16-bit sums of two products overflow. */
const LARGEST_WEIGHT = 63;

/** Widen, GELU, narrow: nine tenths of a reader's arithmetic. */
const CHANNEL_MIXER = "Conv Add Div Erf Add Mul Mul Conv Add".split(" ");
const CLASSIFIER = ["MatMul", "Add", "Softmax"];

/** A 1x1 convolution or a matrix product, and its bias, in 8-bit integers. */
const integerLayer = (
  graph: GraphProto,
  input: string,
  product: NodeProto,
  sum: NodeProto,
  output: string,
  onlyOutputs?: number[],
) => {
  const [weights, biases] = [product, sum].map((node) => {
    const constant = graph.initializer.find(
      ({ name }) => name === node.input[1],
    );
    if (!constant) throw new Error("The reader is not a PP-OCRv6 model.");
    return floatsOf(constant);
  });
  const outputs = onlyOutputs ?? [...biases.keys()];
  const inputs = weights.length / biases.length;
  const [inputStride, outputStride] =
    product.opType === "Conv" ? [1, inputs] : [biases.length, 1];
  const scales = new Float32Array(outputs.length);
  const rounded = new Int8Array(inputs * outputs.length);
  outputs.forEach((original, to) => {
    const weightOf = (from: number) =>
      weights[from * inputStride + original * outputStride];
    let largest = 1e-12;
    for (let from = 0; from < inputs; from++)
      largest = Math.max(largest, Math.abs(weightOf(from)));
    scales[to] = largest / LARGEST_WEIGHT;
    for (let from = 0; from < inputs; from++)
      rounded[from * outputs.length + to] = Math.round(
        weightOf(from) / scales[to],
      );
  });
  const bias = Float32Array.from(outputs, (original) => biases[original]);
  const noZeroPoint = "";
  return makeNode(
    "DynamicQuantizeMatMul",
    [
      input,
      addConstant(graph, `${output}/weights`, rounded, [
        inputs,
        outputs.length,
      ]),
      addConstant(graph, `${output}/scales`, scales),
      noZeroPoint,
      addConstant(graph, `${output}/bias`, bias),
    ],
    output,
    { domain: RUNTIME_DOMAIN },
  );
};

/** Turns a reader's large products into integer ones. Its classifier keeps only `classes`. */
export const computeInIntegers = (graph: GraphProto, classes: number[]) => {
  replaceRuns(graph, CHANNEL_MIXER, (run) => {
    const [widen, widenBias] = run;
    const [narrow, narrowBias] = run.slice(-2);
    const [output] = narrowBias.output;
    const [pixels, wide, active, mixed] = [
      "pixels",
      "wide",
      "active",
      "mixed",
    ].map((name) => `${output}/${name}`);
    return [
      makeNode("Transpose", [widen.input[0]], pixels, {
        attributes: { perm: [0, 2, 3, 1] },
      }),
      integerLayer(graph, pixels, widen, widenBias, wide),
      makeNode("FastGelu", [wide], active, { domain: RUNTIME_DOMAIN }),
      integerLayer(graph, active, narrow, narrowBias, mixed),
      makeNode("Transpose", [mixed], output, {
        attributes: { perm: [0, 3, 1, 2] },
      }),
    ];
  });
  replaceRuns(graph, CLASSIFIER, ([product, sum, softmax]) => [
    integerLayer(graph, product.input[0], product, sum, sum.output[0], classes),
    softmax,
  ]);
};
