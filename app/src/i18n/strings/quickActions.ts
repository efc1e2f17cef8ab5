import { defineStrings } from "@/i18n/defineStrings";

export const quickActions = defineStrings({
  en: {
    tools: "Tools",
    copyName: "Copy Name",
    copyContents: "Copy Contents",
    copyFolderTree: "Copy Folder Tree",
    checksum: "Checksum",
    sha256: "SHA-256 checksum",
    formatJson: "Format JSON",
    group: "Group into Folder",
    folderName: "Folder name",
    reading: "Reading “{{name}}”",
    tooLarge: "“{{name}}” is over this tool’s limit of {{megabytes}} MB",
    treeTooLarge:
      "This folder has over {{items, number}} items, too many for the clipboard",
  },
  es: {
    tools: "Herramientas",
    copyName: "Copiar nombre",
    copyContents: "Copiar contenido",
    copyFolderTree: "Copiar árbol de carpetas",
    checksum: "Suma de comprobación",
    sha256: "Suma SHA-256",
    formatJson: "Formatear JSON",
    group: "Agrupar en carpeta",
    folderName: "Nombre de la carpeta",
    reading: "Leyendo «{{name}}»",
    tooLarge:
      "«{{name}}» supera el límite de {{megabytes}} MB de esta herramienta",
    treeTooLarge:
      "Esta carpeta tiene más de {{items, number}} elementos, demasiados para el portapapeles",
  },
});
