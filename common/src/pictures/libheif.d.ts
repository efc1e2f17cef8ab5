declare module "libheif-js/wasm-bundle.js" {
  export type Image = {
    handle: { $$: { ptr: number } };
    is_primary: () => boolean;
    get_width: () => number;
    get_height: () => number;
    display: (
      into: { data: Uint8ClampedArray; width: number; height: number },
      done: (pixels: unknown) => void,
    ) => void;
    free: () => void;
  };

  const libheif: {
    HeifDecoder: new () => {
      decode: (file: Uint8Array) => Image[];
      decoder: { delete: () => void };
    };
    HEAPU8: Uint8Array;
    HEAPU32: Uint32Array;
  } & Record<`_${string}`, (...pointers: number[]) => number>;
  export default libheif;
}
