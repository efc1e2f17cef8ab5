import { getLocales } from "expo-localization";
import i18next, { type ParseKeys } from "i18next";
import mapValues from "lodash/mapValues";
import { initReactI18next } from "react-i18next";
import { features } from "@/i18n/resources";

type Features = typeof features;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: {
      translation: { [Name in keyof Features]: Features[Name]["en"] };
    };
  }
}

export type TextKey = ParseKeys;

const languages = ["en", "es"] as const;
type Language = (typeof languages)[number];

const systemLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languages.find((code) => code === languageCode))
    .find(Boolean) ?? "en";

export const applyLanguage = (choice: Language | "system") =>
  i18next.changeLanguage(choice === "system" ? systemLanguage() : choice);

// On web, screen readers take their voice from the page's language.
i18next.on("languageChanged", (language) =>
  globalThis.document?.documentElement.setAttribute("lang", language),
);

void i18next.use(initReactI18next).init({
  lng: systemLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: mapValues(features, "en") },
    es: { translation: mapValues(features, "es") },
  },
});
