import { defineStrings } from "@/i18n/defineStrings";

export const jobs = defineStrings({
  en: {
    tray: "Jobs",
    queued: "Waiting",
    percent: "{{percent}}%",
    show: "Show",
    dismiss: "Dismiss",
  },
  es: {
    tray: "Tareas",
    queued: "En espera",
    percent: "{{percent}} %",
    show: "Ver",
    dismiss: "Descartar",
  },
});
