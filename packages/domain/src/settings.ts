import { z } from "zod";

export const THEMES = ["system", "light", "dark"] as const;
export const DATE_FORMATS = ["YMD", "DMY", "MDY"] as const;
export const WEEK_STARTS = ["sun", "mon"] as const;
// biome-ignore format: one tag per line would hide the list
export const LANGUAGES = [
  "en", "ar", "cs", "de", "es", "fr", "hi", "id", "it", "ja", "ko", "nl", "pl", "pt-BR", "ru", "sv",
  "th", "tr", "uk", "vi", "zh-Hans", "zh-Hant",
] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGES),
  dateFormat: z.enum(DATE_FORMATS),
  hour24: z.boolean(),
  weekStart: z.enum(WEEK_STARTS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings["language"];
export type DateFormat = Settings["dateFormat"];
export type WeekStart = Settings["weekStart"];
