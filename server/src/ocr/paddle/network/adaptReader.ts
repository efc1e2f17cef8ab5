import { create, fromBinary, toBinary } from "@bufbuild/protobuf";
import {
  type GraphProto,
  ModelProtoSchema,
  type NodeProto,
  OperatorSetIdProtoSchema,
  TensorProto_DataType,
} from "onnx-buf";
import {
  addConstant,
  dropIdentities,
  dropUnusedConstants,
  floatsOf,
  makeNode,
  replaceRuns,
  RUNTIME_DOMAIN,
} from "@/ocr/paddle/network/graph";

/** How many of the likeliest classes an adapted reader gives at each step. */
export const OPTIONS_PER_STEP = 5;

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
) => {
  const [weights, bias] = [product, sum].map((node) => {
    const constant = graph.initializer.find(
      ({ name }) => name === node.input[1],
    );
    if (!constant) throw new Error("The reader is not a PP-OCRv6 model.");
    return floatsOf(constant);
  });
  const outputs = bias.length;
  const inputs = weights.length / outputs;
  const [inputStride, outputStride] =
    product.opType === "Conv" ? [1, inputs] : [outputs, 1];
  const scales = new Float32Array(outputs);
  const rounded = new Int8Array(weights.length);
  for (let to = 0; to < outputs; to++) {
    let largest = 1e-12;
    for (let from = 0; from < inputs; from++)
      largest = Math.max(
        largest,
        Math.abs(weights[from * inputStride + to * outputStride]),
      );
    scales[to] = largest / LARGEST_WEIGHT;
    for (let from = 0; from < inputs; from++)
      rounded[from * outputs + to] = Math.round(
        weights[from * inputStride + to * outputStride] / scales[to],
      );
  }
  const noZeroPoint = "";
  return makeNode(
    "DynamicQuantizeMatMul",
    [
      input,
      addConstant(graph, `${output}/weights`, rounded, [inputs, outputs]),
      addConstant(graph, `${output}/scales`, scales, [outputs]),
      noZeroPoint,
      addConstant(graph, `${output}/bias`, bias, [outputs]),
    ],
    output,
    { domain: RUNTIME_DOMAIN },
  );
};

const computeInIntegers = (graph: GraphProto) => {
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
    integerLayer(graph, product.input[0], product, sum, sum.output[0]),
    softmax,
  ]);
};

/** Only the published shapes and one pooling tie a reader to 48 rows. */
const allowAnyHeight = (graph: GraphProto) => {
  graph.valueInfo = [];
  const inputType = graph.input[0].type?.value;
  const height =
    inputType?.case === "tensorType" && inputType.value.shape?.dim[2];
  if (height) height.value = { case: "dimParam", value: "height" };
  replaceRuns(
    graph,
    ["AveragePool"],
    ([
      {
        input,
        output: [output],
      },
    ]) => [
      makeNode("ReduceMean", input, `${output}/row`, {
        attributes: { axes: [2] },
      }),
      makeNode("AveragePool", [`${output}/row`], output, {
        attributes: { kernel_shape: [1, 2], strides: [1, 2] },
      }),
    ],
  );
};

/** The chances of all 18,710 classes would be megabytes of garbage a line. */
const keepLikeliest = (graph: GraphProto) => {
  const [output] = graph.output;
  const count = addConstant(
    graph,
    "count",
    BigInt64Array.of(BigInt(OPTIONS_PER_STEP)),
    [1],
  );
  graph.node.push(
    makeNode("TopK", [output.name, count], ["chances", "indexes"]),
    makeNode("Cast", ["indexes"], "classes", {
      attributes: { to: TensorProto_DataType.FLOAT },
    }),
    makeNode("Concat", ["chances", "classes"], "options", {
      attributes: { axis: 2 },
    }),
  );
  output.name = "options";
  if (output.type?.value.case === "tensorType")
    output.type.value.value.shape = undefined;
};

/**
 * Rewrites a published reader, in memory, to run faster: on lower lines, and
 * with its large products in integers. At each step it then gives the chances
 * of the likeliest classes, followed by those classes.
 */
export const adaptReader = (bytes: Uint8Array) => {
  const model = fromBinary(ModelProtoSchema, bytes);
  const { graph } = model;
  if (!graph) throw new Error("The reader is not an ONNX model.");
  dropIdentities(graph);
  allowAnyHeight(graph);
  computeInIntegers(graph);
  keepLikeliest(graph);
  dropUnusedConstants(graph);
  model.opsetImport.push(
    create(OperatorSetIdProtoSchema, { domain: RUNTIME_DOMAIN, version: 1n }),
  );
  return toBinary(ModelProtoSchema, model);
};
