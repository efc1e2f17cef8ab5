import { defineStrings } from "@/i18n/defineStrings";

export const settings = defineStrings({
  en: { title: "Settings" },
  es: { title: "Ajustes" },
});
