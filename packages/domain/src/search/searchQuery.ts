import { parseDecimal } from "../decimals";
import { foldSearchText } from "../text";

/** Topics and records together. */
export const MAX_SEARCH_RESULTS = 200;

export type SearchQuery = {
  /** Matches any part of a folded topic name or note. */
  foldedText: string;
  /** Matches a record's whole value. Null when the text is not a number. */
  value: number | null;
};

/** Null when `text` is blank. `locale` settles ambiguous numbers, as in `parseDecimal`. */
export function parseSearchQuery(text: string, locale: string): SearchQuery | null {
  const foldedText = foldSearchText(text).trim();
  return foldedText === "" ? null : { foldedText, value: parseDecimal(text, locale) };
}
