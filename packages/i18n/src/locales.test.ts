import { LANGUAGES } from "@meantime/domain";
import { describe, expect, it } from "vitest";

import { LOCALE_LOADERS } from "./localeLoaders";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, path = []) {
  if (typeof node === "string") return [[path.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

async function loadTexts(language) {
  const { dayjsLocale: _, ...namespaces } = await LOCALE_LOADERS[language]();
  return new Map(flattenEntries(namespaces));
}

/** A singular or dual form may name its count in a word, so `count` is optional there. */
function listPlaceholders(key, text) {
  const placeholders = text.match(/{{[^}]*}}|<\/?\w+>/g) ?? [];
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(isCountOptional && name.startsWith("{{count"))).sort();
}

const englishTexts = await loadTexts("en");

describe.each(LANGUAGES)("%s", (language) => {
  it("has exactly the English keys, each with all of the language's plural forms", async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    const keys = [...(await loadTexts(language)).keys()];

    expect(keys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it("has no blank text", async () => {
    const blankEntries = [...(await loadTexts(language))].filter(([, text]) => text.trim() === "");

    expect(blankEntries).toEqual([]);
  });

  it("has the placeholders of the English text", async () => {
    const mismatches = [...(await loadTexts(language))].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
      return String(listPlaceholders(key, text)) !== String(listPlaceholders(key, englishText));
    });

    expect(mismatches).toEqual([]);
  });

  it("has seven weekday initials", async () => {
    const texts = await loadTexts(language);

    expect(texts.get("common.date.weekdayInitials").split(",")).toHaveLength(7);
  });

  it("has template units that fit a topic's 12-character unit", async () => {
    const longUnits = [...(await loadTexts(language))].filter(
      ([key, text]) => key.startsWith("templates.units.") && [...text].length > 12,
    );

    expect(longUnits).toEqual([]);
  });
});
