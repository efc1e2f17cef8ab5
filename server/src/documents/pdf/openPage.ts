import {
  compose,
  type Matrix,
  rotateDEG,
  translate,
} from "transformation-matrix";
import type { OpenPdf } from "@/documents/pdf/openPdf";
import type { Pdfium } from "@/documents/pdf/pdfium";
import { takeTickBox, type TickBox } from "@/documents/pdf/tickBoxes";
import { damagedFile } from "@/documents/refusals";
import type { Size } from "@/documents/source";

export type OpenPage = OpenPdf &
  Size & {
    page: number;
    /** From PDF space to the page as shown: cropped, turned, y running down. */
    toShown: Matrix;
    tickBoxes: TickBox[];
  };

const ANNOTATION = { link: 2, popup: 16, widget: 20 };
const NORMAL_APPEARANCE = 0;
const FLATTEN_FOR_DISPLAY = 0;

/** Programs that fill in a form often leave a field's appearance out, or empty. */
const showsAnything = (pdfium: Pdfium, widget: number) =>
  /T[jJ]|\bDo\b/.test(
    pdfium.text((at, size) =>
      pdfium.FPDFAnnot_GetAP(widget, NORMAL_APPEARANCE, at, size),
    ),
  );

/** Takes out the tick boxes, gives other fields an appearance, and says if there is any to show. */
const prepareAnnotations = ({ pdfium }: OpenPdf, page: number) => {
  const tickBoxes: TickBox[] = [];
  let isAnyShown = false;
  for (let index = 0; index < pdfium.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    isAnyShown ||= subtype !== ANNOTATION.link && subtype !== ANNOTATION.popup;
    const isWidget = subtype === ANNOTATION.widget;
    const tickBox = isWidget && takeTickBox(pdfium, annotation);
    if (tickBox) tickBoxes.push(tickBox);
    else if (isWidget && !showsAnything(pdfium, annotation))
      pdfium.EPDFAnnot_GenerateFormFieldAP(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
  return { isAnyShown, tickBoxes };
};

const visibleBox = ({ pdfium }: OpenPdf, page: number) =>
  pdfium.floats(4, (box) => pdfium.FPDF_GetPageBoundingBox(page, box));

/** Loads a page with its form values, notes and stamps made part of its content. */
const loadFlattened = (pdf: OpenPdf, index: number) => {
  const { pdfium, document } = pdf;
  const page = pdfium.FPDF_LoadPage(document, index);
  if (!page) throw damagedFile("page");
  const { isAnyShown, tickBoxes } = prepareAnnotations(pdf, page);
  if (!isAnyShown) return { page, tickBoxes };
  // Flattening overlooks boxes that the page inherits.
  const [left, top, right, bottom] = visibleBox(pdf, page);
  pdfium.FPDFPage_SetMediaBox(page, left, bottom, right, top);
  pdfium.FPDFPage_SetCropBox(page, left, bottom, right, top);
  pdfium.FPDFPage_Flatten(page, FLATTEN_FOR_DISPLAY);
  pdfium.FPDF_ClosePage(page);
  return { page: pdfium.FPDF_LoadPage(document, index), tickBoxes };
};

export const withPage = <Result>(
  pdf: OpenPdf,
  index: number,
  use: (page: OpenPage) => Result,
) => {
  const { pdfium } = pdf;
  const { page, tickBoxes } = loadFlattened(pdf, index);
  try {
    const width = pdfium.FPDF_GetPageWidthF(page);
    const height = pdfium.FPDF_GetPageHeightF(page);
    const [left, top, right, bottom] = visibleBox(pdf, page);
    const toShown = compose(
      translate(width / 2, height / 2),
      rotateDEG(90 * pdfium.FPDFPage_GetRotation(page)),
      {
        a: 1,
        b: 0,
        c: 0,
        d: -1,
        e: -(left + right) / 2,
        f: (top + bottom) / 2,
      },
    );
    return use({ ...pdf, page, width, height, toShown, tickBoxes });
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
};
