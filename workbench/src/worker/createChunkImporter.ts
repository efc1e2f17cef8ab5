import type { ReadChunk } from "../bridge/protocol";

const DYNAMIC_IMPORT = /\bimport\("chunk:\/([\w.-]+)"\)/g;
const STATIC_IMPORT = /"chunk:\/([\w.-]+)"/g;

/**
 * Imports the build's chunks with no server behind them: the app hands over
 * each one's text, and its imports are pointed at blobs. A library costs
 * nothing until a task imports it. `importChunk` must be a global.
 */
export const createChunkImporter = (readChunk: ReadChunk) => {
  const urls = new Map<string, Promise<string>>();

  const link = async (name: string) => {
    const text = await readChunk(name);
    const code = text.replace(DYNAMIC_IMPORT, 'importChunk("$1")');
    const names = Array.from(code.matchAll(STATIC_IMPORT), ([, name]) => name);
    const linked = await Promise.all(names.map(urlOf));
    const source = code.replace(STATIC_IMPORT, () => `"${linked.shift()}"`);
    return URL.createObjectURL(new Blob([source], { type: "text/javascript" }));
  };

  const urlOf = (name: string): Promise<string> => {
    const url = urls.get(name) ?? link(name);
    urls.set(name, url);
    return url;
  };

  return async (name: string): Promise<unknown> => import(await urlOf(name));
};
