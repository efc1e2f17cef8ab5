/** Why no model can run here, on a machine that onnxruntime-node has no build for. */
export const whyModelsCannotRun = ({ platform, arch } = process) =>
  platform === "darwin" && arch === "x64"
    ? "ONNX Runtime has no build for an Intel Mac. On Apple silicon, install Node for arm64. Otherwise run this server in Docker, or on another machine."
    : undefined;
