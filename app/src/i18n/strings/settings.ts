import { defineStrings } from "@/i18n/defineStrings";

export const settings = defineStrings({
  en: {
    title: "Settings",
    appearance: "Appearance",
    theme: {
      title: "Theme",
      system: "Automatic",
      light: "Light",
      dark: "Dark",
    },
    language: {
      title: "Language",
      system: "Automatic",
      en: "English",
      es: "Español",
    },
    menu: "Action Menu",
    trigger: {
      title: "Fallback trigger",
      twoFingerTap: "Two-finger tap",
      twoFingerTapHint:
        "Besides a long-press, a tap with two fingers opens the menu.",
      shake: "Shake",
      noMotion: "This web browser does not let the app feel a shake",
      shakeHint:
        "Besides a long-press, a shake opens the menu for the selection or the open folder.",
    },
    storage: "Storage",
    drive: {
      title: "External drive access",
      granted: "The app can use “{{name}}”",
      lapsed: "“{{name}}” is not connected, or needs its access renewed",
      missing: "Choose a drive, or a folder on it",
    },
  },
  es: {
    title: "Ajustes",
    appearance: "Apariencia",
    theme: {
      title: "Tema",
      system: "Automático",
      light: "Claro",
      dark: "Oscuro",
    },
    language: {
      title: "Idioma",
      system: "Automático",
      en: "English",
      es: "Español",
    },
    menu: "Menú de acciones",
    trigger: {
      title: "Gesto alternativo",
      twoFingerTap: "Toque con dos dedos",
      twoFingerTapHint:
        "Además de mantener pulsado, un toque con dos dedos abre el menú.",
      shake: "Agitar",
      noMotion: "Este navegador no deja que la app detecte el movimiento",
      shakeHint:
        "Además de mantener pulsado, agitar abre el menú de la selección o de la carpeta abierta.",
    },
    storage: "Almacenamiento",
    drive: {
      title: "Acceso a la unidad externa",
      granted: "La app puede usar «{{name}}»",
      lapsed: "«{{name}}» no está conectada o hay que renovar su acceso",
      missing: "Elige una unidad o una de sus carpetas",
    },
  },
});
