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

declare module "heic-decode" {
  type Frame = { width: number; height: number };
  type Pixels = Frame & { data: Uint8ClampedArray<ArrayBuffer> };
  export const all: (input: {
    buffer: Uint8Array;
  }) => Promise<
    (Frame & { decode: () => Promise<Pixels> })[] & { dispose: () => void }
  >;
}

declare module "gifenc" {
  type Palette = number[][];
  export const quantize: (
    rgba: Uint8ClampedArray,
    maxColors: number,
  ) => Palette;
  export const applyPalette: (
    rgba: Uint8ClampedArray,
    palette: Palette,
  ) => Uint8Array;
  export const GIFEncoder: () => {
    writeFrame: (
      indexes: Uint8Array,
      width: number,
      height: number,
      options: {
        palette: Palette;
        transparent?: boolean;
        transparentIndex?: number;
      },
    ) => void;
    finish: () => void;
    bytes: () => Uint8Array<ArrayBuffer>;
  };
}
