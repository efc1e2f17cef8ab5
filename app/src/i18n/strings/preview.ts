import { defineStrings } from "@/i18n/defineStrings";

export const preview = defineStrings({
  en: {
    previous: "Previous file",
    next: "Next file",
    position: "File {{position, number}} of {{total, number}}",
    hideText: "Hide Text",
    none: "No preview",
    kinds: "Images, PDFs and text can be shown here.",
    openElsewhere: "Open in Another App",
    empty: "This file is empty",
    cut: "Only the first {{size}} is shown.",
  },
  es: {
    previous: "Archivo anterior",
    next: "Archivo siguiente",
    position: "Archivo {{position, number}} de {{total, number}}",
    hideText: "Ocultar texto",
    none: "Sin vista previa",
    kinds: "Aquí se pueden ver imágenes, PDF y texto.",
    openElsewhere: "Abrir en otra app",
    empty: "Este archivo está vacío",
    cut: "Solo se muestran los primeros {{size}}.",
  },
});
