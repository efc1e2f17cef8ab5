/**
 * Everything that the workbench can do. Each module exports a function named
 * as its key, and is loaded when that task first runs.
 */
export const tasks = {
  compressImage: () => import("./compressImage"),
  editImage: () => import("./editImage"),
  extractPages: () => import("./editPdf"),
  fillBackground: () => import("./fillBackground"),
  formatJson: () => import("./formatJson"),
  inspectImage: () => import("./inspectImage"),
  makeIconSet: () => import("./makeIconSet"),
  makeThumbnail: () => import("./makeThumbnail"),
  mergePdf: () => import("./mergePdf"),
  officeToPdf: () => import("./officeToPdf"),
  openPdfPages: () => import("./openPdfPages"),
  openZip: () => import("./openZip"),
  pdfToImages: () => import("./pdfToImages"),
  previewImage: () => import("./previewImage"),
  readPlainText: () => import("./readPlainText"),
  resizeImage: () => import("./resizeImage"),
  rotatePdf: () => import("./editPdf"),
  runAutomation: () => import("./runAutomation"),
  runShell: () => import("./runShell"),
  sha256: () => import("./sha256"),
  stripMetadata: () => import("./stripMetadata"),
  writeZip: () => import("./writeZip"),
};
