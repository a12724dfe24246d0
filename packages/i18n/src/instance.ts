// Hermes has no Intl.PluralRules, and i18next would silently fall back to one/other.
import "intl-pluralrules";

import type { Language } from "@meantime/domain";
import { createInstance } from "i18next";

import { memoize } from "./formatter/memoize";
import { getNumberLocale } from "./languages";
import { LOCALE_LOADERS } from "./localeLoaders";
import * as englishModule from "./locales/en";

const { dayjsLocale: _, ...englishNamespaces } = englishModule;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishNamespaces;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  load: "currentOnly",
  defaultNS: "common",
  resources: { en: englishNamespaces },
  initAsync: false,
  // React Native renders text literally; the PDF escapes at the point where it builds HTML.
  interpolation: { escapeValue: false },
});

const getNumberFormat = memoize(
  (language: string) => new Intl.NumberFormat(getNumberLocale(language)),
);
i18n.services.formatter?.add("number", (value, language = "en") =>
  getNumberFormat(language).format(value),
);

/** Adds the translations of `language` to `i18n` and returns its dayjs locale. */
export async function loadLocale(language: Language): Promise<ILocale> {
  const { dayjsLocale, ...namespaces } = await LOCALE_LOADERS[language]();
  for (const [namespace, translations] of Object.entries(namespaces)) {
    if (!i18n.hasResourceBundle(language, namespace)) {
      i18n.addResourceBundle(language, namespace, translations);
    }
  }
  return dayjsLocale;
}
