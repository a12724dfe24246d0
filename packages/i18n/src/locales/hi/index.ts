import baseLocale from "dayjs/locale/hi";

/** CLDR spellings: dayjs misspells Thursday and has older spellings of three months. */
export const dayjsLocale: ILocale = {
  ...baseLocale,
  months: [
    "जनवरी",
    "फ़रवरी",
    "मार्च",
    "अप्रैल",
    "मई",
    "जून",
    "जुलाई",
    "अगस्त",
    "सितंबर",
    "अक्टूबर",
    "नवंबर",
    "दिसंबर",
  ],
  weekdays: ["रविवार", "सोमवार", "मंगलवार", "बुधवार", "गुरुवार", "शुक्रवार", "शनिवार"],
  weekdaysShort: ["रवि", "सोम", "मंगल", "बुध", "गुरु", "शुक्र", "शनि"],
};

export { default as backup } from "./backup.json";
export { default as calendar } from "./calendar.json";
export { default as categories } from "./categories.json";
export { default as common } from "./common.json";
export { default as records } from "./records.json";
export { default as reminders } from "./reminders.json";
export { default as reports } from "./reports.json";
export { default as search } from "./search.json";
export { default as settings } from "./settings.json";
export { default as statistics } from "./statistics.json";
export { default as templates } from "./templates.json";
export { default as topics } from "./topics.json";
export { default as widgets } from "./widgets.json";
