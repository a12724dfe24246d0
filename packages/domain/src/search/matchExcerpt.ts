import { foldSearchText } from "../text";

/** In code points. Short enough for the match to fall within the first lines of a result. */
const MAX_PREFIX_LENGTH = 40;
const SHORTENED_PREFIX_LENGTH = 24;

/** One line of text, split around its first match. `match` is empty when there is none. */
export type MatchExcerpt = { prefix: string; match: string; suffix: string };

function getFoldedLength(codePoints: string[], count: number): number {
  return foldSearchText(codePoints.slice(0, count).join("")).length;
}

/**
 * The greatest number of leading `codePoints` that fold to at most `foldedLength` UTF-16 units.
 * Folding changes lengths ("ß" becomes "SS"), so an index in folded text needs this conversion.
 */
function findOriginalIndex(codePoints: string[], foldedLength: number): number {
  let low = 0;
  let high = codePoints.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getFoldedLength(codePoints, middle) <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

function shortenPrefix(codePoints: string[]): string {
  if (codePoints.length <= MAX_PREFIX_LENGTH) return codePoints.join("");
  const tail = codePoints.slice(-SHORTENED_PREFIX_LENGTH).join("");
  return `…${tail.replace(/^\S*\s+/, "")}`;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

/** Splits `text` around the first occurrence of `foldedQuery`, keeping its original spelling. */
export function createMatchExcerpt(text: string, foldedQuery: string): MatchExcerpt {
  const foldedStart = foldSearchText(text).indexOf(foldedQuery);
  if (foldedStart === -1) return { prefix: "", match: "", suffix: collapseWhitespace(text) };

  const codePoints = Array.from(text);
  const foldedEnd = foldedStart + foldedQuery.length;
  const start = findOriginalIndex(codePoints, foldedStart);
  const wholeEnd = findOriginalIndex(codePoints, foldedEnd);
  // A match that ends inside an expanded character includes that character.
  const end = getFoldedLength(codePoints, wholeEnd) < foldedEnd ? wholeEnd + 1 : wholeEnd;
  return {
    prefix: collapseWhitespace(shortenPrefix(codePoints.slice(0, start))),
    match: codePoints.slice(start, end).join(""),
    suffix: collapseWhitespace(codePoints.slice(end).join("")),
  };
}
