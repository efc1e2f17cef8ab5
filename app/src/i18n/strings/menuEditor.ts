import { defineStrings } from "@/i18n/defineStrings";

export const menuEditor = defineStrings({
  en: {
    title: "Menu Editor",
    pin: "Pin {{name}}",
    enable: "Enable {{name}}",
    label: "Label",
    group: "Group",
    position: "Position {{position}} of {{total}}",
    moveUp: "Move up",
    moveDown: "Move down",
    all: "All actions",
    enabledCount: "{{enabled}} of {{total}} are on",
    allOn: "Every action is on",
    allOff: "Every action is off",
    reset: "Reset",
    wasReset: "The menu is back to its defaults",
    presets: {
      title: "Presets",
      about:
        "Start from a preset. Then drag an action to move it, or tap it to change its label or group.",
      general: "General",
      developer: "Developer",
      designer: "Designer",
      applied: "Applied the {{name}} preset",
    },
  },
  es: {
    title: "Editor del menú",
    pin: "Fijar {{name}}",
    enable: "Activar {{name}}",
    label: "Etiqueta",
    group: "Grupo",
    position: "Posición {{position}} de {{total}}",
    moveUp: "Subir",
    moveDown: "Bajar",
    all: "Todas las acciones",
    enabledCount: "{{enabled}} de {{total}} activadas",
    allOn: "Todas las acciones están activadas",
    allOff: "Todas las acciones están desactivadas",
    reset: "Restablecer",
    wasReset: "El menú ha vuelto a su estado inicial",
    presets: {
      title: "Perfiles",
      about:
        "Empieza por un perfil. Luego arrastra una acción para moverla, o tócala para cambiar su etiqueta o su grupo.",
      general: "General",
      developer: "Desarrollo",
      designer: "Diseño",
      applied: "Se aplicó el perfil {{name}}",
    },
  },
});
