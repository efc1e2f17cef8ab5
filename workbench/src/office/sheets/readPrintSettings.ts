import type { XlsxWorkbook } from "@silurus/ooxml/xlsx";

import { readPageSetup } from "./pageSetup";
import { all, first, isOn, parseXml } from "./xml";

const CELLS = /<(\w+:)?sheetData>.*<\/(\w+:)?sheetData>/s;
const EDGES = ["left", "right", "top", "bottom"];
const BOOK = "xl/workbook.xml";
const POINTS: Partial<Record<string, number>> = {
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
  px: 0.75,
};

/** A length in a shape's style, such as "width:1in;height:36pt". */
const pointsIn = (style: string, side: string) => {
  const [, amount, unit = ""] =
    style.match(`${side}:\\s*([\\d.]+)(\\w*)`) ?? [];
  return Number(amount) * (POINTS[unit] ?? 1);
};

/** What the renderer leaves unread, since it draws for a screen. */
export const readPrintSettings = async (workbook: XlsxWorkbook) => {
  // `getImage` gives any part of the file, and has already decrypted it.
  const read = async (path: string) => {
    const part = await workbook.getImage(path, "text/xml");
    return parseXml((await part.text()).replace(CELLS, ""));
  };
  /** The parts that a part refers to, each with its own path. */
  const relationsOf = async (path: string) => {
    const list = await read(path.replace(/[^/]+$/, "_rels/$&.rels"));
    return all(first(list, "Relationships"), "Relationship").map(({ $ }) => ({
      id: $.Id,
      type: $.Type,
      path: decodeURI(
        new URL($.Target ?? "", `file:///${path}`).pathname,
      ).slice(1),
    }));
  };
  const follow = async (path: string, id?: string) =>
    (await relationsOf(path)).filter((part) => part.id === id)[0].path;

  const readHeaderPictures = async (sheetPath: string, drawingId: string) => {
    const path = await follow(sheetPath, drawingId);
    const shapes = all(first(await read(path), "xml"), "shape");
    return Promise.all(
      shapes.map(async (shape) => {
        const { id = "", style = "" } = shape.$;
        const file = await follow(path, first(shape, "imagedata").$.relid);
        const [width, height] = ["width", "height"].map((side) =>
          pointsIn(style, side),
        );
        return {
          id,
          width,
          height,
          file: await workbook.getImage(file, "image/*"),
        };
      }),
    );
  };

  const book = first(await read(BOOK), "workbook");
  const stylesPart = (await relationsOf(BOOK)).find(({ type }) =>
    type?.endsWith("/styles"),
  );
  const styles = first(
    stylesPart ? await read(stylesPart.path) : { $: {} },
    "styleSheet",
  );
  const isRuled = all(first(styles, "borders"), "border").map((border) =>
    EDGES.some((edge) => (first(border, edge).$.style ?? "none") !== "none"),
  );

  const cellStyles = all(first(styles, "cellXfs"), "xf");

  return {
    asksToCalculate: isOn(first(book, "calcPr").$.fullCalcOnLoad),

    /** By a cell's style, whether its text is at an angle. */
    isTurned: cellStyles.map((style) => {
      const degrees = Number(first(style, "alignment").$.textRotation);
      return degrees > 0 && degrees <= 180;
    }),

    /** By a cell's style, whether it has a border: such a cell prints if empty. */
    hasBorder: cellStyles.map(({ $ }) => isRuled[Number($.borderId)]),

    pageSetupOf: async (index: number) => {
      const { id } = all(first(book, "sheets"), "sheet")[index].$;
      const path = await follow(BOOK, id);
      const part = await read(path);
      const sheet = all(part, "worksheet")[0] ?? first(part, "chartsheet");
      const drawingId = first(sheet, "legacyDrawingHF").$.id;
      const named = (name: string) =>
        all(first(book, "definedNames"), "definedName").find(
          ({ $ }) => $.name === name && $.localSheetId === String(index),
        )?.text;
      return readPageSetup(sheet, {
        printArea: named("_xlnm.Print_Area"),
        printTitles: named("_xlnm.Print_Titles"),
        pictures: drawingId ? await readHeaderPictures(path, drawingId) : [],
      });
    },
  };
};
