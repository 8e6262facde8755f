import i18n from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { hi } from "./hi";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. i18next then counts 1 as "one" and the rest as "other", which suits both languages.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  showSupportNotice: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export { i18n };
