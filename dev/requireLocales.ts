import { LANGUAGES } from "@meantime/domain";
import { LOCALE_LOADERS } from "@meantime/i18n/src/localeLoaders";

/** Loads translations with `require`: Playwright does not compile a dynamic import's TypeScript. */
export function requireLocales(): void {
  for (const language of LANGUAGES) {
    LOCALE_LOADERS[language] = async () => require(`@meantime/i18n/src/locales/${language}`);
  }
}
