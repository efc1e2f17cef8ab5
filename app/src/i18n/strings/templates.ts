import { defineStrings } from "@/i18n/defineStrings";

export const templates = defineStrings({
  en: {
    title: "Templates",
    add: "Add Template",
    new: "New Template",
    edit: "Edit Template",
    empty: "No templates yet",
    about: "A template gives a new file its extension and its first text.",
    extension: "File extension",
    extensionHint: "Such as .md or .html",
    badExtension: "A file’s name cannot end this way. Use letters and digits.",
    body: "Body text",
  },
  es: {
    title: "Plantillas",
    add: "Añadir plantilla",
    new: "Nueva plantilla",
    edit: "Editar plantilla",
    empty: "Aún no hay plantillas",
    about:
      "Una plantilla da a un archivo nuevo su extensión y su texto inicial.",
    extension: "Extensión del archivo",
    extensionHint: "Por ejemplo, .md o .html",
    badExtension:
      "El nombre de un archivo no puede terminar así. Usa letras y números.",
    body: "Texto",
  },
});
