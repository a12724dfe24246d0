import type { Language } from "@meantime/domain";

/** A directory under locales/: its dayjs locale, and one export per namespace. */
type LocaleModule = { dayjsLocale: ILocale };

/** Dynamic imports, so that only the active language is evaluated. */
export const LOCALE_LOADERS: Record<Language, () => Promise<LocaleModule>> = {
  en: () => import("./locales/en"),
  ar: () => import("./locales/ar"),
  cs: () => import("./locales/cs"),
  de: () => import("./locales/de"),
  es: () => import("./locales/es"),
  fr: () => import("./locales/fr"),
  hi: () => import("./locales/hi"),
  id: () => import("./locales/id"),
  it: () => import("./locales/it"),
  ja: () => import("./locales/ja"),
  ko: () => import("./locales/ko"),
  nl: () => import("./locales/nl"),
  pl: () => import("./locales/pl"),
  "pt-BR": () => import("./locales/pt-BR"),
  ru: () => import("./locales/ru"),
  sv: () => import("./locales/sv"),
  th: () => import("./locales/th"),
  tr: () => import("./locales/tr"),
  uk: () => import("./locales/uk"),
  vi: () => import("./locales/vi"),
  "zh-Hans": () => import("./locales/zh-Hans"),
  "zh-Hant": () => import("./locales/zh-Hant"),
};
