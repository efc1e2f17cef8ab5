import { chartEx } from "@silurus/ooxml/chart-ex";
import { fontFiles, officeFontSubstitutions } from "@silurus/ooxml/docx";
import { threeD } from "@silurus/ooxml/three-d";
import { tiff } from "@silurus/ooxml/tiff";
import Arimo from "folder:@fontsource/arimo/files?latin.*-[47]00-.*woff2";
import Caladea from "folder:@fontsource/caladea/files?latin.*-[47]00-.*woff2";
import Carlito from "folder:@fontsource/carlito/files?latin.*-[47]00-.*woff2";
import Tinos from "folder:@fontsource/tinos/files?latin.*-[47]00-.*woff2";

import type { Bytes } from "../bytes";

/** As wide as Arial, Cambria, Calibri and Times, so lines break as in Office. */
const FAMILIES = { Arimo, Caladea, Carlito, Tinos };

const faces = Object.entries(FAMILIES).flatMap(([family, files]) =>
  Object.entries(files).map(([name, { buffer }]) => ({
    family,
    data: buffer,
    weight: name.includes("700") ? "700" : "400",
    style: name.includes("italic") ? "italic" : "normal",
  })),
);

/** `parsers` holds one file: the format's parser, in WebAssembly. */
export const loadOptions = (parsers: Record<string, Bytes>) => ({
  wasmUrl: URL.createObjectURL(
    new Blob(Object.values(parsers), { type: "application/wasm" }),
  ),
  fonts: [fontFiles({ faces, substitutions: officeFontSubstitutions })],
  chartEx,
  threeD,
  tiff,
});
