import { applyToPoints, compose, type Matrix } from "transformation-matrix";
import type { OpenPage } from "@/documents/pdf/openPage";
import type { Pdfium } from "@/documents/pdf/pdfium";
import { cornersOf, type Rect, rectAround } from "@/documents/rect";

const kinds = ["unknown", "text", "path", "image", "shading", "form"] as const;

/** Something drawn on a page. */
export type PageObject = {
  handle: number;
  kind: (typeof kinds)[number];
  /** From the space of the page or form that holds it to the page as shown. */
  toShown: Matrix;
};

export const readMatrix = (
  pdfium: Pdfium,
  call: (pointer: number) => unknown,
): Matrix => {
  const [a, b, c, d, e, f] = pdfium.floats(6, call);
  return { a, b, c, d, e, f };
};

/** From the object's own space to the page as shown. */
export const placementOf = (pdfium: Pdfium, { handle, toShown }: PageObject) =>
  compose(
    toShown,
    readMatrix(pdfium, (matrix) =>
      pdfium.FPDFPageObj_GetMatrix(handle, matrix),
    ),
  );

export const boundsOf = (
  pdfium: Pdfium,
  { handle, toShown }: PageObject,
): Rect => {
  const [left, bottom, right, top] = pdfium.floats(4, (at) =>
    pdfium.FPDFPageObj_GetBounds(handle, at, at + 4, at + 8, at + 12),
  );
  return rectAround(
    applyToPoints(toShown, cornersOf({ left, top, right, bottom })),
  );
};

/** All that a page draws, in the order of drawing, with forms opened up. */
export const objectsOf = ({
  pdfium,
  page,
  toShown,
}: OpenPage): PageObject[] => {
  const objects: PageObject[] = [];
  const visit = (handle: number, toShown: Matrix) => {
    const object = {
      handle,
      kind: kinds[pdfium.FPDFPageObj_GetType(handle)],
      toShown,
    };
    if (object.kind !== "form") {
      objects.push(object);
      return;
    }
    const placement = placementOf(pdfium, object);
    for (
      let index = 0;
      index < pdfium.FPDFFormObj_CountObjects(handle);
      index++
    )
      visit(pdfium.FPDFFormObj_GetObject(handle, index), placement);
  };
  for (let index = 0; index < pdfium.FPDFPage_CountObjects(page); index++)
    visit(pdfium.FPDFPage_GetObject(page, index), toShown);
  return objects;
};
