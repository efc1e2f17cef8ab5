/**
 * Everything that the workbench can do. Each module exports a function named
 * as its key, and is loaded when that task first runs.
 */
export const tasks = {
  compressImage: () => import("./compressImage"),
  editImage: () => import("./editImage"),
  extractPages: () => import("./editPdf"),
  fillBackground: () => import("./fillBackground"),
  inspectImage: () => import("./inspectImage"),
  makeIconSet: () => import("./makeIconSet"),
  makeThumbnail: () => import("./makeThumbnail"),
  mergePdf: () => import("./mergePdf"),
  officeToPdf: () => import("./officeToPdf"),
  openPdfPages: () => import("./openPdfPages"),
  pdfToImages: () => import("./pdfToImages"),
  previewImage: () => import("./previewImage"),
  resizeImage: () => import("./resizeImage"),
  rotatePdf: () => import("./editPdf"),
  stripMetadata: () => import("./stripMetadata"),
};
