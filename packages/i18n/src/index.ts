export type { DateStyle } from "./formatter/dateFormatter";
export { type Formatter, joinFacts, loadFormatter } from "./formatter/formatter";
export { i18n, loadLocale } from "./instance";
export { isRightToLeft, LANGUAGE_NAMES, resolveLanguage } from "./languages";
