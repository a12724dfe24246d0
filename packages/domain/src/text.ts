import { z } from "zod";

/** Whether `text` has at most `maxLength` code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}

/** Trimmed text of at most `maxLength` code points. Issue messages are validation codes. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), "tooLong");
}

/**
 * Case-folds `text` in every script. Upper case is used because lower-casing depends on context
 * (Greek final sigma). Folded notes are stored, so a change here needs a migration.
 */
export function foldSearchText(text: string): string {
  return text.normalize("NFKC").toUpperCase().replaceAll("İ", "I");
}
