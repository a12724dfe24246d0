import { expect, it } from "vitest";

// Hermes has no Intl.PluralRules, so the polyfill has to supply these forms.
delete Intl.PluralRules;
const { i18n, loadLocale } = await import("./instance");

async function translateDayCounts(language, counts) {
  await loadLocale(language);
  return counts.map((count) => i18n.t("dayCount", { lng: language, count }));
}

it("selects Russian plural forms without the built-in rules", async () => {
  expect(await translateDayCounts("ru", [1, 2, 5, 21])).toEqual([
    "1 день",
    "2 дня",
    "5 дней",
    "21 день",
  ]);
});

it("selects Arabic plural forms without the built-in rules", async () => {
  expect(await translateDayCounts("ar", [0, 1, 2, 3, 11])).toEqual([
    "0 يوم",
    "يوم واحد",
    "يومان",
    "3 أيام",
    "11 يومًا",
  ]);
});
