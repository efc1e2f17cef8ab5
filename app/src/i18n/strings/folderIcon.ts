import { defineStrings } from "@/i18n/defineStrings";

export const folderIcon = defineStrings({
  en: {
    title: "Folder Icon",
    choose: "Choose an icon",
    icons: {
      none: "Plain",
      star: "Star",
      heart: "Heart",
      home: "Home",
      people: "People",
      documents: "Documents",
      pictures: "Pictures",
      music: "Music",
      videos: "Videos",
      downloads: "Downloads",
      code: "Code",
      archive: "Archive",
      private: "Private",
    },
  },
  es: {
    title: "Icono de carpeta",
    choose: "Elige un icono",
    icons: {
      none: "Normal",
      star: "Estrella",
      heart: "Corazón",
      home: "Casa",
      people: "Personas",
      documents: "Documentos",
      pictures: "Imágenes",
      music: "Música",
      videos: "Vídeos",
      downloads: "Descargas",
      code: "Código",
      archive: "Archivo",
      private: "Privado",
    },
  },
});
