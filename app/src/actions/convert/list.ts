import { extractPages } from "@/actions/convert/extractPages";
import { imageToPdf } from "@/actions/convert/imageToPdf";
import { merge } from "@/actions/convert/merge";
import { officeToPdf } from "@/actions/convert/officeToPdf";
import { pdfToImages } from "@/actions/convert/pdfToImages";
import { rotatePdf } from "@/actions/convert/rotatePdf";
import type { ActionList } from "@/actions/types";

export const convertActions: ActionList = [
  merge,
  officeToPdf,
  imageToPdf,
  pdfToImages,
  extractPages,
  rotatePdf,
];
