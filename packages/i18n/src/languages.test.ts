import { expect, it } from "vitest";

import { resolveLanguage } from "./languages";

it.each([
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh-Hant-US"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh-CN"], "zh-Hans"],
  [["pt-PT"], "pt-BR"],
  [["de-AT"], "de"],
  [["in-ID"], "id"],
  [["fi-FI", "sv-FI"], "sv"],
  [["fi-FI"], "en"],
])("maps the device languages %j to %s", (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
