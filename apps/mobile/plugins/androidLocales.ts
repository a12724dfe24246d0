/** Android resources know Indonesian only by its withdrawn code. */
export function toAndroidLanguageTag(languageTag: string): string {
  return languageTag === "id" ? "in" : languageTag;
}

/** "values-b+pt+BR": the form that expo-localization keeps when it filters resources. */
export function getValuesDirectoryName(languageTag: string): string {
  if (languageTag === "en") return "values";
  return `values-b+${toAndroidLanguageTag(languageTag).replaceAll("-", "+")}`;
}
