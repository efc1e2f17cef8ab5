import { defineStrings } from "@/i18n/defineStrings";

export const toolkit = defineStrings({
  en: {
    title: "Convert Toolkit",
    ocr: "OCR",
    merge: "Merge",
    office: "Office→PDF",
  },
  es: {
    title: "Convertir",
    ocr: "OCR",
    merge: "Combinar",
    office: "Office→PDF",
  },
});
