export const MAX_SIGNIFICANT_DIGITS = 15;
export const MAX_FRACTION_DIGITS = 6;

export type DecimalReading =
  | { value: number; error?: undefined }
  | { value?: undefined; error: "notANumber" | "tooManyDigits" };

type Separators = { group: string; decimal: string };

const ANY_DIGIT = /\p{Nd}/u;
const ARABIC_DECIMAL_SEPARATOR = "٫";
const UNGROUPED_INTEGER = /^\d*$/;
/** Groups of three, or Indian groups of two before the last three, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;
/** "12,345" and "12.345" are integers in some locales and fractions in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Unicode encodes each digit script as ten consecutive code points, starting with zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (ANY_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/\p{Cf}/gu, "")
    .trim()
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[−–—－]/g, "-")
    .replace(/＋/g, "+")
    .replace(/[，،]/g, ",")
    .replace(/[．。]/g, ".")
    .replace(/[\s'’٬]+/g, " ");
}

function getSeparators(locale: string): Separators {
  const sample = normalizeSymbols(new Intl.NumberFormat(locale).format(12345.6));
  const [group = ",", decimal = "."] = sample.replace(/\d/g, "");
  return { group, decimal };
}

export function getDecimalSeparator(locale: string): "." | "," {
  return getSeparators(locale).decimal === "," ? "," : ".";
}

/** The index of the decimal separator in `digits`, or its length when it is an integer. */
function findDecimalIndex(digits: string, locale: string): number {
  if (digits.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return digits.indexOf(ARABIC_DECIMAL_SEPARATOR);
  }
  const index = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  if (index === -1) return digits.length;
  const separator = digits.charAt(index);
  const isGroupSeparator = AMBIGUOUS_NUMBER.test(digits)
    ? separator === getSeparators(locale).group
    : digits.indexOf(separator) !== index;
  return isGroupSeparator ? digits.length : index;
}

/** Reads typed or pasted `text` in any digit script. `locale` settles only ambiguous input. */
export function readDecimal(text: string, locale: string): DecimalReading {
  const normalized = normalizeSymbols(text);
  const digits = normalized.replace(/^[+-] ?/, "");
  const decimalIndex = findDecimalIndex(digits, locale);
  const integerText = digits.slice(0, decimalIndex);
  const fractionText = digits.slice(decimalIndex + 1);

  const isWellFormed =
    /\d/.test(digits) &&
    (UNGROUPED_INTEGER.test(integerText) || GROUPED_INTEGER.test(integerText)) &&
    UNGROUPED_INTEGER.test(fractionText);
  if (!isWellFormed) return { error: "notANumber" };

  const integer = integerText.replace(/\D/g, "").replace(/^0+/, "");
  const fraction = fractionText.replace(/0+$/, "");
  if (
    fraction.length > MAX_FRACTION_DIGITS ||
    integer.length + fraction.length > MAX_SIGNIFICANT_DIGITS
  ) {
    return { error: "tooManyDigits" };
  }
  const magnitude = Number(`0${integer}.${fraction}`);
  const isNegative = normalized.startsWith("-") && magnitude > 0;
  return { value: isNegative ? -magnitude : magnitude };
}

/** The value of `text`, or null when it is not a number within the digit limits. */
export function parseDecimal(text: string, locale: string): number | null {
  return readDecimal(text, locale).value ?? null;
}

/** Ungrouped text for an input field, which `parseDecimal` reads back as exactly `value`. */
export function formatDecimalInput(value: number, locale: string): string {
  return String(value).replace(".", getDecimalSeparator(locale));
}

/** Removes binary floating-point noise and negative zero from a sum or a difference. */
export function roundToValuePrecision(value: number): number {
  const fixed = Number(value.toFixed(MAX_FRACTION_DIGITS));
  return Number(fixed.toPrecision(MAX_SIGNIFICANT_DIGITS)) || 0;
}
