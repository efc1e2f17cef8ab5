import { defineStrings } from "@/i18n/defineStrings";

export const keptText = defineStrings({
  en: {
    title: "Recognised text",
    purpose: "It stays on this device, for search and for reading offline.",
    none: "None kept",
    count_one: "Kept for {{count}} file",
    count_other: "Kept for {{count}} files",
    clear: "Clear",
    clearTitle: "Clear all recognised text?",
    clearMessage:
      "Your corrections go with it. Your files stay as they are, and can be read again.",
    isRead: "Text is searchable",
    unread_one:
      "{{count}} file here has not been read, so its words can’t be found.",
    unread_other:
      "{{count}} files here have not been read, so their words can’t be found.",
    read_one: "Read It",
    read_other: "Read Them",
    matches: "Found in text",
    outdated:
      "The file has moved or changed, or its text was cleared. Open it again.",
  },
  es: {
    title: "Texto reconocido",
    purpose: "Se queda en este dispositivo, para buscar y leer sin conexión.",
    none: "No hay texto guardado",
    count_one: "Guardado para {{count}} archivo",
    count_other: "Guardado para {{count}} archivos",
    clear: "Borrar",
    clearTitle: "¿Borrar todo el texto reconocido?",
    clearMessage:
      "También se borran tus correcciones. Tus archivos no cambian y se pueden volver a leer.",
    isRead: "Se puede buscar en su texto",
    unread_one:
      "Aquí hay {{count}} archivo sin leer, y sus palabras no se encuentran.",
    unread_other:
      "Aquí hay {{count}} archivos sin leer, y sus palabras no se encuentran.",
    read_one: "Leerlo",
    read_other: "Leerlos",
    matches: "Encontrado en el texto",
    outdated:
      "El archivo se movió o cambió, o se borró su texto. Ábrelo de nuevo.",
  },
});
