import { create } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType,
  type GraphProto,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProto_DataType,
  TensorProtoSchema,
} from "onnx-buf";

/** Where ONNX Runtime keeps its own operators. */
export const RUNTIME_DOMAIN = "com.microsoft";

export const makeNode = (
  opType: string,
  input: string[],
  output: string,
  {
    domain = "",
    lists = {},
  }: { domain?: string; lists?: Record<string, number[]> } = {},
) =>
  create(NodeProtoSchema, {
    opType,
    domain,
    input,
    output: [output],
    attribute: Object.entries(lists).map(([name, values]) => ({
      name,
      type: AttributeProto_AttributeType.INTS,
      ints: values.map(BigInt),
    })),
  });

/** Adds a constant to the graph and returns its name. */
export const addConstant = (
  graph: GraphProto,
  name: string,
  values: Int8Array | Float32Array,
  dims: number[],
) => {
  const { INT8, FLOAT } = TensorProto_DataType;
  graph.initializer.push(
    create(TensorProtoSchema, {
      name,
      dims: dims.map(BigInt),
      dataType: values instanceof Int8Array ? INT8 : FLOAT,
      rawData: new Uint8Array(values.buffer as ArrayBuffer),
    }),
  );
  return name;
};

/** Copied, because floats must be aligned. */
export const floatsOf = ({ rawData }: TensorProto) =>
  new Float32Array(new Uint8Array(rawData).buffer);

/** Removes the nodes that only rename a value, which hide patterns. */
export const dropIdentities = (graph: GraphProto) => {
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

export const dropUnusedConstants = (graph: GraphProto) => {
  const used = new Set(graph.node.flatMap(({ input }) => input));
  graph.initializer = graph.initializer.filter(({ name }) => used.has(name));
};
