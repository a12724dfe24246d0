import { LANGUAGES, type Language } from "@meantime/domain";

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ar: "العربية",
  cs: "Čeština",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  it: "Italiano",
  ja: "日本語",
  ko: "한국어",
  nl: "Nederlands",
  pl: "Polski",
  "pt-BR": "Português (Brasil)",
  ru: "Русский",
  sv: "Svenska",
  th: "ไทย",
  tr: "Türkçe",
  uk: "Українська",
  vi: "Tiếng Việt",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
};

export function isRightToLeft(language: Language): boolean {
  return language === "ar";
}

/** Times and the number pad use Latin digits in every language, so numbers do too. */
export function getNumberLocale(language: string): string {
  return `${language}-u-nu-latn`;
}

function matchLanguageTag(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code === "pt") return "pt-BR";
  // Android reports Indonesian by its withdrawn code before API level 35.
  if (code === "in") return "id";
  if (code === "zh") {
    const isTraditional =
      !subtags.includes("hans") &&
      ["hant", "tw", "hk", "mo"].some((subtag) => subtags.includes(subtag));
    return isTraditional ? "zh-Hant" : "zh-Hans";
  }
  return LANGUAGES.find((language) => language === code);
}

/** The first supported language among the device's `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? "en";
}
