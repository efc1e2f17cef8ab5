import { type Worksheet, XlsxWorkbook } from "@silurus/ooxml/xlsx";
import parser from "folder:@silurus/ooxml/dist?xlsx_parser_bg.wasm";

import { WorkbenchError } from "../errors";
import { loadOptions } from "./loadOptions";
import { headerAndFooter } from "./sheets/headerFooter";
import { readPrintSettings } from "./sheets/readPrintSettings";
import { sheetPages } from "./sheets/sheetPages";
import { collectTurnedTexts } from "./sheets/turnedText";
import { installUnderOfficeNames } from "./standInFonts";
import type { OpenOffice } from "./types";

const options = {
  ...loadOptions(parser),
  xlsxWorksheetLimits: { maxCells: 1_000_000, maxJsonBytes: 256 * 2 ** 20 },
};

const fontsInstalled = installUnderOfficeNames();

/** Some programs save a formula without its result, and nothing here calculates. */
const hasUnsolvedFormula = ({ rows }: Worksheet) =>
  rows.some(({ cells }) =>
    cells.some(({ formula, value }) => formula && value.type === "empty"),
  );

export const open: OpenOffice = async (file, { name, password }) => {
  const workbook = await XlsxWorkbook.load(file, { ...options, password });
  const { hasBorder, isTurned, pageSetupOf } =
    await readPrintSettings(workbook);
  await fontsInstalled;
  const printed = [];
  for (let index = 0; index < workbook.sheetCount; index++) {
    if (workbook.isHidden(index)) continue;
    const model = await workbook.getWorksheet(index);
    if (hasUnsolvedFormula(model))
      throw new WorkbenchError("unsolvedFormulas", { name, sheet: model.name });
    const setup = await pageSetupOf(index);
    const pages = await sheetPages({
      workbook,
      index,
      model,
      setup,
      hasBorder,
      turnedTexts: collectTurnedTexts(model, isTurned),
    });
    printed.push(
      ...pages.map((page, index) => ({ ...page, index, setup, model })),
    );
  }
  return {
    pages: printed.map(({ setup, model, layers, ...page }, at, { length }) => {
      const fields = { P: at + 1, N: length, A: model.name, F: name };
      const { header, footer } = headerAndFooter(setup, page, fields);
      return { size: page.paper, layers: [...header, ...layers, ...footer] };
    }),
    isDamaged: () => workbook.partFailures.length > 0,
    close: () => workbook.destroy(),
  };
};
