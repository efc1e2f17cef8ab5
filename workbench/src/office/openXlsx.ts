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

/** Programs such as openpyxl save formulas without results. Others save zeros, and ask for a calculation. */
const unsolvedCells = (sheets: Worksheet[], asksToCalculate: boolean) => {
  const formulas = sheets
    .flatMap(({ rows }) => rows)
    .flatMap(({ cells }) => cells.filter(({ formula }) => formula));
  const areZeros = formulas.every(
    ({ value }) => value.type === "number" && !value.number,
  );
  return new Set(
    asksToCalculate && areZeros
      ? formulas
      : formulas.filter(({ value }) => value.type === "empty"),
  );
};

export const open: OpenOffice = async (file, { name, password }) => {
  const workbook = await XlsxWorkbook.load(file, { ...options, password });
  const { asksToCalculate, hasBorder, isTurned, pageSetupOf } =
    await readPrintSettings(workbook);
  await fontsInstalled;
  const models = [];
  for (const index of workbook.sheetNames.keys())
    models.push(await workbook.getWorksheet(index));
  const unsolved = unsolvedCells(models, asksToCalculate);
  if (unsolved.size > 0) {
    const { calculate } = await import("./sheets/calculate");
    const formula = calculate(models, unsolved);
    if (formula)
      throw new WorkbenchError("unsolvedFormulas", { name, formula });
  }
  const printed = [];
  for (const [index, model] of models.entries()) {
    if (workbook.isHidden(index)) continue;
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
