import { defineStrings } from "@/i18n/defineStrings";

export const pdf = defineStrings({
  en: {
    addFiles: "Add Files",
    moveUp: "Move {{name}} up",
    moveDown: "Move {{name}} down",
    remove: "Remove {{name}}",
    fromImages: "Image to PDF",
    toImages: "PDF to Images",
    rotate: "Rotate PDF",
    merge: {
      title: "Merge into PDF",
      about:
        "Two or more PDFs and images become one PDF, in this order. Tap a file to look at it.",
      empty: "Nothing to merge yet",
      start: "Merge",
    },
    office: {
      title: "Office to PDF",
      about:
        "Each Word, PowerPoint or Excel file (docx, pptx, xlsx) gets a PDF next to it, with text that can be searched.",
      empty: "No Office file yet",
      start: "Convert",
    },
    extract: {
      title: "Extract Pages",
      about: "The pages go into a new PDF, in the order that you give.",
      pages: "Pages, such as 1-3, 7",
      invalid: "Give page numbers from 1, such as 1-3, 7",
      start: "Extract",
    },
  },
  es: {
    addFiles: "Añadir archivos",
    moveUp: "Subir {{name}}",
    moveDown: "Bajar {{name}}",
    remove: "Quitar {{name}}",
    fromImages: "Imagen a PDF",
    toImages: "PDF a imágenes",
    rotate: "Girar PDF",
    merge: {
      title: "Combinar en PDF",
      about:
        "Dos o más PDF e imágenes se unen en un PDF, en este orden. Toca un archivo para verlo.",
      empty: "Aún no hay nada que combinar",
      start: "Combinar",
    },
    office: {
      title: "Office a PDF",
      about:
        "Junto a cada archivo de Word, PowerPoint o Excel (docx, pptx, xlsx) se guarda un PDF con texto que se puede buscar.",
      empty: "Aún no hay ningún archivo de Office",
      start: "Convertir",
    },
    extract: {
      title: "Extraer páginas",
      about: "Las páginas van a un PDF nuevo, en el orden que indiques.",
      pages: "Páginas, por ejemplo 1-3, 7",
      invalid: "Indica números de página desde 1, por ejemplo 1-3, 7",
      start: "Extraer",
    },
  },
});
