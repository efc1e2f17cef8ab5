import { defineStrings } from "@/i18n/defineStrings";

export const newFile = defineStrings({
  en: {
    title: "New File",
    template: "Template",
    blank: "Empty file",
    untitled: "untitled",
    created: "Created “{{name}}”",
  },
  es: {
    title: "Nuevo archivo",
    template: "Plantilla",
    blank: "Archivo vacío",
    untitled: "sin título",
    created: "Se creó «{{name}}»",
  },
});
