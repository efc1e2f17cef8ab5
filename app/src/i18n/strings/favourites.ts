import { defineStrings } from "@/i18n/defineStrings";

export const favourites = defineStrings({
  en: {
    title: "Favourites",
    add: "Add to Favourites",
    added: "Added to Favourites",
    removeNamed: "Remove {{name}}",
    removed: "Removed from Favourites",
    addFolder: "Add Folder",
    addApp: "Add App",
    empty: "No favourites yet",
    emptyHint: "Add a folder or an app, and open it straight from the menu.",
    kinds: {
      folder: "Folders",
      app: "Apps",
    },
    link: "Link",
    linkHint:
      "The link that opens the app, such as obsidian://. Without one, a file goes to it by the share sheet.",
    notALink: "Enter an app’s link, such as obsidian:// or https://example.com",
    byShareSheet: "Opens by the share sheet",
    folderMissing: "“{{name}}” is not on this device",
    notOpened:
      "“{{name}}” did not open. Check its link, and that it is installed.",
  },
  es: {
    title: "Favoritos",
    add: "Añadir a favoritos",
    added: "Añadido a favoritos",
    removeNamed: "Quitar {{name}}",
    removed: "Quitado de favoritos",
    addFolder: "Añadir carpeta",
    addApp: "Añadir app",
    empty: "Aún no hay favoritos",
    emptyHint:
      "Añade una carpeta o una app y ábrela directamente desde el menú.",
    kinds: {
      folder: "Carpetas",
      app: "Apps",
    },
    link: "Enlace",
    linkHint:
      "El enlace que abre la app, como obsidian://. Sin él, se le envía un archivo con la hoja de compartir.",
    notALink:
      "Escribe el enlace de una app, como obsidian:// o https://example.com",
    byShareSheet: "Se abre con la hoja de compartir",
    folderMissing: "«{{name}}» no está en este dispositivo",
    notOpened:
      "«{{name}}» no se abrió. Comprueba su enlace y que está instalada.",
  },
});
