/**
 * Everything that the workbench can do. Each module exports a function named
 * as its key, and is loaded when that task first runs.
 */
export const tasks = {
  compressImage: () => import("./compressImage"),
  editImage: () => import("./editImage"),
  extractPages: () => import("./editPdf"),
  fillBackground: () => import("./fillBackground"),
  flattenPage: () => import("./flattenPage"),
  formatJson: () => import("./formatJson"),
  inspectImage: () => import("./inspectImage"),
  inspectPhoto: () => import("./inspectPhoto"),
  makeIconSet: () => import("./makeIconSet"),
  makeSearchablePdf: () => import("./makeSearchablePdf"),
  makeThumbnail: () => import("./makeThumbnail"),
  mergePdf: () => import("./mergePdf"),
  officeToPdf: () => import("./officeToPdf"),
  openPagedFile: () => import("./openPagedFile"),
  openPdfPages: () => import("./openPdfPages"),
  openTextIndex: () => import("./openTextIndex"),
  openZip: () => import("./openZip"),
  pdfToImages: () => import("./pdfToImages"),
  previewImage: () => import("./previewImage"),
  readCodes: () => import("./readCodes"),
  readPlainText: () => import("./readPlainText"),
  resizeImage: () => import("./resizeImage"),
  rotatePdf: () => import("./editPdf"),
  runAutomation: () => import("./runAutomation"),
  runShell: () => import("./runShell"),
  sha256: () => import("./sha256"),
  stripMetadata: () => import("./stripMetadata"),
  writeZip: () => import("./writeZip"),
};
