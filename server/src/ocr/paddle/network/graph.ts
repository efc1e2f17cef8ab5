import { create, fromBinary, toBinary } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType,
  type GraphProto,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  OperatorSetIdProtoSchema,
  type TensorProto,
  TensorProto_DataType,
  TensorProtoSchema,
  type TensorShapeProto,
  TensorShapeProtoSchema,
  ValueInfoProtoSchema,
} from "onnx-buf";

/** Where ONNX Runtime keeps its own operators. */
export const RUNTIME_DOMAIN = "com.microsoft";

/** The names of a rewritten model's input and output. */
export const PIXELS = "pixels";
export const ANSWER = "answer";

type Constant = Int8Array | Float32Array | BigInt64Array;

type NodeOptions = {
  domain?: string;
  attributes?: Record<string, number | number[]>;
};

export const makeNode = (
  opType: string,
  input: string[],
  output: string | string[],
  { domain = "", attributes = {} }: NodeOptions = {},
) =>
  create(NodeProtoSchema, {
    opType,
    domain,
    input,
    output: [output].flat(),
    attribute: Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value)
        ? {
            name,
            type: AttributeProto_AttributeType.INTS,
            ints: value.map(BigInt),
          }
        : { name, type: AttributeProto_AttributeType.INT, i: BigInt(value) },
    ),
  });

export const castNode = (
  input: string,
  output: string,
  to: keyof typeof TensorProto_DataType,
) =>
  makeNode("Cast", [input], output, {
    attributes: { to: TensorProto_DataType[to] },
  });

const typeOf = (values: Constant) => {
  if (values instanceof Int8Array) return TensorProto_DataType.INT8;
  return values instanceof Float32Array
    ? TensorProto_DataType.FLOAT
    : TensorProto_DataType.INT64;
};

/** Adds a constant to the graph and returns its name. */
export const addConstant = (
  graph: GraphProto,
  name: string,
  values: Constant,
  dims = [values.length],
) => {
  graph.initializer.push(
    create(TensorProtoSchema, {
      name,
      dims: dims.map(BigInt),
      dataType: typeOf(values),
      rawData: new Uint8Array(values.buffer as ArrayBuffer),
    }),
  );
  return name;
};

/** Copied, because floats must be aligned. */
export const floatsOf = ({ rawData }: TensorProto) =>
  new Float32Array(new Uint8Array(rawData).buffer);

/** Removes the nodes that only rename a value, which hide patterns. */
const dropIdentities = (graph: GraphProto) => {
  const originals = new Map<string, string>();
  graph.node = graph.node.filter((node) => {
    node.input = node.input.map((name) => originals.get(name) ?? name);
    if (node.opType === "Identity")
      originals.set(node.output[0], node.input[0]);
    return node.opType !== "Identity";
  });
};

/** Replaces each run of these operators. */
export const replaceRuns = (
  graph: GraphProto,
  opTypes: string[],
  replace: (run: NodeProto[]) => NodeProto[],
) => {
  for (let start = 0; start < graph.node.length; start++) {
    const run = graph.node.slice(start, start + opTypes.length);
    if (opTypes.some((opType, i) => run[i]?.opType !== opType)) continue;
    const replacement = replace(run);
    graph.node.splice(start, run.length, ...replacement);
    start += replacement.length - 1;
  }
};

const dropUnusedConstants = (graph: GraphProto) => {
  const used = new Set(graph.node.flatMap(({ input }) => input));
  graph.initializer = graph.initializer.filter(({ name }) => used.has(name));
};

/** With its sizes named, the runtime can tell which steps it may fuse. */
const ONE_PICTURE = create(TensorShapeProtoSchema, {
  dim: [
    { value: { case: "dimValue", value: 1n } },
    ...["outer", "middle", "inner"].map((value) => ({
      value: { case: "dimParam" as const, value },
    })),
  ],
});

const valueOf = (
  name: string,
  elemType: TensorProto_DataType,
  shape?: TensorShapeProto,
) =>
  create(ValueInfoProtoSchema, {
    name,
    type: { value: { case: "tensorType", value: { elemType, shape } } },
  });

/**
 * Rewrites a published model in memory. It then takes the bytes `PIXELS`, from
 * which `edit` must make the old input, and gives the `ANSWER` that `edit` makes
 * from the old output.
 */
export const rewriteModel = (
  bytes: Uint8Array,
  answerType: TensorProto_DataType,
  edit: (graph: GraphProto, input: string, output: string) => void,
) => {
  const model = fromBinary(ModelProtoSchema, bytes);
  const { graph } = model;
  if (!graph) throw new Error("The file is not an ONNX model.");
  dropIdentities(graph);
  edit(graph, graph.input[0].name, graph.output[0].name);
  dropUnusedConstants(graph);
  graph.input = [valueOf(PIXELS, TensorProto_DataType.UINT8, ONE_PICTURE)];
  graph.output = [valueOf(ANSWER, answerType)];
  graph.valueInfo = [];
  model.opsetImport.push(
    create(OperatorSetIdProtoSchema, { domain: RUNTIME_DOMAIN, version: 1n }),
  );
  return toBinary(ModelProtoSchema, model);
};
