import { defineStrings } from "@/i18n/defineStrings";

export const jobs = defineStrings({
  en: {
    tray: "Jobs",
    queued: "Waiting",
    percent: "{{percent}}%",
    show: "Show",
    dismiss: "Dismiss",
    alreadyRunning: "That job is already running.",
    skipped_one: "Skipped 1 file:",
    skipped_other: "Skipped {{count}} files:",
  },
  es: {
    tray: "Tareas",
    queued: "En espera",
    percent: "{{percent}} %",
    show: "Ver",
    dismiss: "Descartar",
    alreadyRunning: "Esa tarea ya está en marcha.",
    skipped_one: "Se omitió 1 archivo:",
    skipped_other: "Se omitieron {{count}} archivos:",
  },
});
