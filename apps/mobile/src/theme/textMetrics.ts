// Chart labels, widgets and the report's pages are laid out before their text can be measured, and
// the phone chooses the fallback fonts. These estimates are therefore upper bounds.

/** Widths in em. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  // Direction marks and isolates.
  [/[\u200e\u200f\u2066-\u2069]/, 0],
  [/[ \u00a0\u202f!'.,:;ijl|]/, 0.32],
  [/[-()/frt]/, 0.46],
  [/[mwMW@%&æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1.04],
  [/[a-z\d+−–]/, 0.63],
  [/[à-ÿа-џ]/, 0.68],
  // The narrowest and the widest Arabic letters.
  [/[اأإآ]/, 0.32],
  [/[دذرزو]/, 0.56],
  [/[سشصض]/, 1.4],
  // Other Latin, Greek and Cyrillic letters, and Arabic.
  [/[\t-\u052f\u0600-\u06ff\u1e00-\u1eff]/, 0.84],
  // Devanagari and Thai, in which many code points have no width of their own.
  [/[\u0900-\u097f\u0e00-\u0e7f]/, 0.76],
  // Kana, Han, Hangul and full-width forms.
  [/[\u3000-\ud7af\uff00-\uffef]/, 1.03],
  // Multiple em dashes, Arabic phrase ligatures and cuneiform.
  [/[\u2e3a\u2e3b\ufdf0-\ufdfd\u{12000}-\u{1254f}]/u, 11],
];
/** Emoji, symbols and other scripts. */
const DEFAULT_CHARACTER_WIDTH = 1.4;

const widthsByCharacter = new Map<string, number>();

function cacheCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  const width = match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  widthsByCharacter.set(character, width);
  return width;
}

/** The width of `text` on one line, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += widthsByCharacter.get(character) ?? cacheCharacterWidth(character);
  }
  return width * fontSize;
}

/** The lines that `paragraph` wraps to. A word that is longer than a line breaks anywhere. */
export function estimateLineCount(paragraph: string, fontSize: number, lineWidth: number): number {
  const spaceWidth = estimateTextWidth(" ", fontSize);
  // Breaking inside a word can leave up to one character's width unused on each line.
  const brokenLineWidth = lineWidth - DEFAULT_CHARACTER_WIDTH * fontSize;
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(" ")) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    const breakCount = wordWidth > lineWidth ? Math.floor(wordWidth / brokenLineWidth) : 0;
    lineCount += breakCount;
    usedWidth += wordWidth - breakCount * brokenLineWidth + spaceWidth;
  }
  return lineCount;
}

/** The greatest font size up to `maxFontSize` at which `text` fits on one line of `lineWidth`. */
export function fitFontSize(text: string, maxFontSize: number, lineWidth: number): number {
  return Math.min(maxFontSize, Math.floor((lineWidth / estimateTextWidth(text, 1)) * 2) / 2);
}
