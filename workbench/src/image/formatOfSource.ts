import type { ByteSource } from "../bytes";
import { sniffFormat } from "./sniffFormat";

const HEAD_BYTES = 4096;

/** What a file holds, judged without reading it all. */
export const formatOfSource = async ({ size, read }: ByteSource) =>
  sniffFormat(await read(0, Math.min(size, HEAD_BYTES)));
