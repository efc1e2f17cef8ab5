import { chartEx } from "@silurus/ooxml/chart-ex";
import { fontFiles } from "@silurus/ooxml/docx";
import { math } from "@silurus/ooxml/math";
import { regionMap } from "@silurus/ooxml/region-map";
import { threeD } from "@silurus/ooxml/three-d";
import { tiff } from "@silurus/ooxml/tiff";

import type { Bytes } from "../bytes";
import { faces, substitutions } from "./standInFonts";

/** The library would fetch its engine for equations from a server. */
const loadMathJax = async () => {
  await import("folder:@silurus/ooxml/dist?mathjax-stix2.js");
};

/** `parsers` holds one file: the format's parser, in WebAssembly. */
export const loadOptions = (parsers: Record<string, Bytes>) => ({
  wasmUrl: URL.createObjectURL(
    new Blob(Object.values(parsers), { type: "application/wasm" }),
  ),
  fonts: [fontFiles({ faces, substitutions })],
  math: { ...math, loadMathJax },
  chartEx,
  regionMap,
  threeD,
  tiff,
});
