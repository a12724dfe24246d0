import {
  DEFAULT_REMINDER_MINUTES,
  listTemplates,
  type Template,
  type TopicDraft,
} from "@meantime/domain";
import { useTranslation } from "react-i18next";

import { useServices } from "../../state/servicesContext";
import { getStoredColor } from "../../theme/topicColors";
import { DEFAULT_TOPIC_ICON } from "../../theme/topicIcons";

export const BLANK_TOPIC_DRAFT: TopicDraft = {
  name: "",
  icon: DEFAULT_TOPIC_ICON,
  color: getStoredColor("sky"),
  unit: "",
  recordType: "number",
  noteOptional: false,
  cumulative: false,
  defaultValue: null,
  categoryId: null,
  templateKey: null,
  reminderEnabled: false,
  reminderMinutes: DEFAULT_REMINDER_MINUTES,
  reminderText: "",
};

export type LocalizedTemplate = Pick<Template, "key" | "group"> & { draft: TopicDraft };

/** The templates in the user's language, with the device's measurements and currency. */
export function useTemplates(): LocalizedTemplate[] {
  const { t } = useTranslation("templates");
  const { device } = useServices();

  const { usesUsMeasurements, currencySymbol } = device.getLocale();
  const getUnitText = (unit: Template["unit"]): string => {
    if (unit === null) return "";
    return unit === "currency" ? currencySymbol : t(`units.${unit}`);
  };
  return listTemplates(usesUsMeasurements).map(({ key, group, colorName, unit, ...fields }) => ({
    key,
    group,
    draft: {
      ...BLANK_TOPIC_DRAFT,
      ...fields,
      name: t(`names.${key}`),
      color: getStoredColor(colorName),
      unit: getUnitText(unit),
      noteOptional: fields.recordType === "numberNote",
      templateKey: key,
    },
  }));
}
