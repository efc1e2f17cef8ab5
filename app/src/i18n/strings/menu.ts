import { defineStrings } from "@/i18n/defineStrings";

export const menu = defineStrings({
  en: {
    title: "Actions",
    filter: "Find an action",
    noMatch: "No action has that name",
    thisFolder: "This folder",
    allDisabled: "All actions disabled – open Menu Editor",
    sections: {
      pinned: "Pinned",
      file: "File",
      image: "Image",
      convert: "Convert",
      dev: "Dev",
      privacy: "Privacy",
    },
  },
  es: {
    title: "Acciones",
    filter: "Buscar una acción",
    noMatch: "Ninguna acción se llama así",
    thisFolder: "Esta carpeta",
    allDisabled:
      "Todas las acciones están desactivadas: abre el editor del menú",
    sections: {
      pinned: "Fijadas",
      file: "Archivo",
      image: "Imagen",
      convert: "Convertir",
      dev: "Desarrollo",
      privacy: "Privacidad",
    },
  },
});
