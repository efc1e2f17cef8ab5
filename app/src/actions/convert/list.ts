import { cleanUpScan } from "@/actions/convert/cleanUpScan";
import { copyText } from "@/actions/convert/copyText";
import { extractPages } from "@/actions/convert/extractPages";
import { extractText } from "@/actions/convert/extractText";
import { imageToPdf } from "@/actions/convert/imageToPdf";
import { merge } from "@/actions/convert/merge";
import { officeToPdf } from "@/actions/convert/officeToPdf";
import { pdfToImages } from "@/actions/convert/pdfToImages";
import { rotatePdf } from "@/actions/convert/rotatePdf";
import { scan } from "@/actions/convert/scan";
import { searchablePdf } from "@/actions/convert/searchablePdf";
import { tableToCsv } from "@/actions/convert/tableToCsv";
import type { ActionList } from "@/actions/types";

export const convertActions: ActionList = [
  extractText,
  copyText,
  searchablePdf,
  tableToCsv,
  scan,
  cleanUpScan,
  merge,
  officeToPdf,
  imageToPdf,
  pdfToImages,
  extractPages,
  rotatePdf,
];
