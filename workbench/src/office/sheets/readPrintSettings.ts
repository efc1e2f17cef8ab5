import type { XlsxWorkbook } from "@silurus/ooxml/xlsx";

import { readPageSetup } from "./pageSetup";
import { all, first, parseXml } from "./xml";

const CELLS = /<(\w+:)?sheetData>.*<\/(\w+:)?sheetData>/s;
const EDGES = ["left", "right", "top", "bottom"];

/** What the renderer leaves unread, since it draws for a screen. */
export const readPrintSettings = async (workbook: XlsxWorkbook) => {
  // `getImage` gives any part of the file, and has already decrypted it.
  const read = async (path: string) => {
    const part = await workbook.getImage(path, "text/xml");
    return parseXml((await part.text()).replace(CELLS, ""));
  };
  const book = first(await read("xl/workbook.xml"), "workbook");
  const relations = all(
    first(await read("xl/_rels/workbook.xml.rels"), "Relationships"),
    "Relationship",
  ).map(({ $ }) => $);
  const readRelated = ({ Target = "" }: (typeof relations)[0]) =>
    read(Target.startsWith("/") ? Target.slice(1) : `xl/${Target}`);

  const stylesPart = relations.find(({ Type }) => Type?.endsWith("/styles"));
  const styles = first(
    stylesPart ? await readRelated(stylesPart) : { $: {} },
    "styleSheet",
  );
  const isRuled = all(first(styles, "borders"), "border").map((border) =>
    EDGES.some((edge) => (first(border, edge).$.style ?? "none") !== "none"),
  );

  const cellStyles = all(first(styles, "cellXfs"), "xf");

  return {
    /** By a cell's style, whether its text is at an angle. */
    isTurned: cellStyles.map((style) => {
      const degrees = Number(first(style, "alignment").$.textRotation);
      return degrees > 0 && degrees <= 180;
    }),

    /** By a cell's style, whether it has a border: such a cell prints if empty. */
    hasBorder: cellStyles.map(({ $ }) => isRuled[Number($.borderId)]),

    pageSetupOf: async (index: number) => {
      const { id } = all(first(book, "sheets"), "sheet")[index].$;
      const part = await readRelated(
        relations.filter(({ Id }) => Id === id)[0],
      );
      const named = (name: string) =>
        all(first(book, "definedNames"), "definedName").find(
          ({ $ }) => $.name === name && $.localSheetId === String(index),
        )?.text;
      return readPageSetup(
        all(part, "worksheet")[0] ?? first(part, "chartsheet"),
        {
          printArea: named("_xlnm.Print_Area"),
          printTitles: named("_xlnm.Print_Titles"),
        },
      );
    },
  };
};
