import type { Paper } from "@right-click/common/api/ocr";
import { getLocales } from "expo-localization";

/** The regions whose offices use Letter, as Unicode's CLDR lists them. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const usualPaper = (): Paper =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? "") ? "letter" : "a4";
