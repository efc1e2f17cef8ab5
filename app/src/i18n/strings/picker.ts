import { defineStrings } from "@/i18n/defineStrings";

export const picker = defineStrings({
  en: {
    folderTitle: "Choose a folder",
    filesTitle: "Choose a file",
    useFolder: "Use This Folder",
    useFiles: "Choose ({{count}})",
    sources: "All locations",
    up: "Up one folder",
    needsAccess: "Tap to grant access",
    addFolder: "Add Folder",
    noFolders: "No folders here",
    noFiles: "Nothing to choose here",
  },
  es: {
    folderTitle: "Elige una carpeta",
    filesTitle: "Elige un archivo",
    useFolder: "Usar esta carpeta",
    useFiles: "Elegir ({{count}})",
    sources: "Todas las ubicaciones",
    up: "Subir una carpeta",
    needsAccess: "Toca para conceder acceso",
    addFolder: "Añadir una carpeta…",
    noFolders: "Aquí no hay carpetas",
    noFiles: "Aquí no hay nada que elegir",
  },
});
