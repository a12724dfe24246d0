import type { Language } from "@meantime/domain";

/** A directory under locales/: its dayjs locale, and one export per namespace. */
export type LocaleModule = { dayjsLocale: ILocale };

/** Dynamic imports, so that only the active language is evaluated. */
export const LOCALE_LOADERS: Partial<Record<Language, () => Promise<LocaleModule>>> = {
  en: () => import("./locales/en"),
};
