import { defineStrings } from "@/i18n/defineStrings";

export const appCleanup = defineStrings({
  en: {
    title: "App Cleanup",
    link: "Link an App",
    edit: "Linked App",
    unlink: "Unlink",
    unlinkNamed: "Unlink {{name}}",
    empty: "No linked apps",
    emptyHint:
      "Link an app to its folders, caches and logs, to see their size and remove them together.",
    paths: "Folders, caches and logs",
    addFolder: "Add Folder",
    addFiles: "Add Files",
    noPaths: "Add at least one folder or file",
    package: "Package name (optional)",
    packageHint: "Android’s name for the app, such as org.example.notes",
    measuring: "Measuring…",
    footprint: "{{size}} ({{bytes}} bytes)",
    uninstall: "Uninstall",
    uninstallNamed: "Uninstall {{name}}",
    confirmTitle: "Delete the files of “{{name}}”?",
    confirmMessage:
      "These go to the Trash, with all that they hold. Empty it to free the space.",
    nothingLeft: "None of its files are left.",
    deleting: "Deleting the files of “{{name}}”",
    systemTitle: "Uninstall “{{name}}” itself?",
    systemMessage: "Its files are in the Trash. Android removes the app.",
    filesOnly:
      "On this device one app can’t remove another. Uninstall deletes the linked files; remove the app itself as you usually do.",
    removeYourself:
      "Its files are in the Trash. “{{name}}” itself is still installed.",
  },
  es: {
    title: "Limpieza de apps",
    link: "Vincular una app",
    edit: "App vinculada",
    unlink: "Desvincular",
    unlinkNamed: "Desvincular {{name}}",
    empty: "No hay apps vinculadas",
    emptyHint:
      "Vincula una app con sus carpetas, cachés y registros para ver su tamaño y eliminarlos juntos.",
    paths: "Carpetas, cachés y registros",
    addFolder: "Añadir una carpeta",
    addFiles: "Añadir archivos",
    noPaths: "Añade al menos una carpeta o un archivo",
    package: "Nombre del paquete (opcional)",
    packageHint: "El nombre de la app en Android, como org.example.notes",
    measuring: "Midiendo…",
    footprint: "{{size}} ({{bytes}} bytes)",
    uninstall: "Desinstalar",
    uninstallNamed: "Desinstalar {{name}}",
    confirmTitle: "¿Eliminar los archivos de «{{name}}»?",
    confirmMessage:
      "Esto irá a la papelera con todo su contenido. Vacíala para liberar el espacio.",
    nothingLeft: "No queda ninguno de sus archivos.",
    deleting: "Eliminando los archivos de «{{name}}»",
    systemTitle: "¿Desinstalar también «{{name}}»?",
    systemMessage: "Sus archivos están en la papelera. Android quita la app.",
    filesOnly:
      "En este dispositivo una app no puede quitar otra. Desinstalar elimina los archivos vinculados; quita la app como de costumbre.",
    removeYourself:
      "Sus archivos están en la papelera. «{{name}}» sigue instalada.",
  },
});
