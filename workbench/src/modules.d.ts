/** The workbench's build turns such a file into its bytes. */
declare module "*.wasm" {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

/** The workbench's build turns `package/path?pattern` into those files, by name. */
declare module "folder:*" {
  const files: Record<string, Uint8Array<ArrayBuffer>>;
  export default files;
}

/** The workbench's build turns `package/path` into that file's bytes, gzipped. */
declare module "gzip:*" {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module "gifenc" {
  type Palette = number[][];
  export const quantize: (rgba: Uint8ClampedArray, size: number) => Palette;
  export const applyPalette: (
    rgba: Uint8ClampedArray,
    to: Palette,
  ) => Uint8Array;
  export const GIFEncoder: () => {
    writeFrame: (
      ...frame: [Uint8Array, number, number, { palette: Palette }]
    ) => void;
    finish: () => void;
    bytes: () => Uint8Array<ArrayBuffer>;
  };
}
