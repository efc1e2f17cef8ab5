import { findTextLines } from "@/ocr/tesseract/detect/findTextLines";
import { detectScript } from "@/ocr/tesseract/read/detectScript";
import { readWithTesseract } from "@/ocr/tesseract/read/readWithTesseract";

export const tesseractTasks = {
  detectScript,
  findTextLines,
  readWithTesseract,
};
