import baseLocale from "dayjs/locale/vi";

/** CLDR capitalisation: dayjs has lower-case weekdays, but they start headings and labels. */
export const dayjsLocale: ILocale = {
  ...baseLocale,
  weekdays: ["Chủ Nhật", "Thứ Hai", "Thứ Ba", "Thứ Tư", "Thứ Năm", "Thứ Sáu", "Thứ Bảy"],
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
