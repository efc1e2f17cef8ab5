import { defineStrings } from "@/i18n/defineStrings";

export const sync = defineStrings({
  en: {
    title: "Sync",
    toggle: "Sync through a folder",
    contents: "The menu, templates, favourites, scripts and size templates",
    folder: "Sync folder",
    now: "Sync Now",
    running: "Syncing…",
    never: "Not synced yet",
    lastAt: "Last synced {{time}}",
    failed: "Nothing was synced. {{reason}}",
    damaged:
      "The settings file in the sync folder is damaged. Restore it, or delete it to start it again from this device.",
    newerVersion:
      "A newer version of the app wrote the settings file. Update this one.",
  },
  es: {
    title: "Sincronización",
    toggle: "Sincronizar con una carpeta",
    contents:
      "El menú, las plantillas, los favoritos, los scripts y los tamaños",
    folder: "Carpeta de sincronización",
    now: "Sincronizar ahora",
    running: "Sincronizando…",
    never: "Aún sin sincronizar",
    lastAt: "Última vez: {{time}}",
    failed: "No se sincronizó nada. {{reason}}",
    damaged:
      "El archivo de ajustes de la carpeta está dañado. Restáuralo, o elimínalo para crearlo de nuevo desde este dispositivo.",
    newerVersion:
      "Una versión más reciente de la app escribió el archivo de ajustes. Actualiza esta.",
  },
});
