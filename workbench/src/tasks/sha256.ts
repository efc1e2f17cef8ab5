import { createSHA256 } from "hash-wasm";

import { type ByteSource, readChunks, type ReportProgress } from "../bytes";

type Input = { source: ByteSource; onProgress: ReportProgress };

/** Web Crypto would need the whole file in memory. */
export const sha256 = async ({ source, onProgress }: Input) => {
  const hash = await createSHA256();
  let done = 0;
  for await (const chunk of readChunks(source)) {
    hash.update(chunk);
    onProgress((done += chunk.length) / source.size);
  }
  return hash.digest("hex");
};
