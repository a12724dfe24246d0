import type { RecordType } from "./topics";

export const TEMPLATE_GROUPS = ["health", "habits", "study", "growth", "money", "daily"] as const;
export type TemplateGroup = (typeof TEMPLATE_GROUPS)[number];

const COUNTABLE_UNITS = ["hours", "cups", "pages", "words", "doses"] as const;
export type CountableUnit = (typeof COUNTABLE_UNITS)[number];
type MeasureUnit = "ml" | "flOz" | "kg" | "lb" | "cm" | "in" | "km" | "mi" | "min";
export type TemplateUnit = CountableUnit | MeasureUnit | "currency";

type Measurement = { unit: TemplateUnit | null; defaultValue?: number };

type TemplateDefinition = Measurement & {
  key: string;
  group: TemplateGroup;
  icon: string;
  colorName: string;
  recordType: RecordType;
  cumulative?: boolean;
  /** Replaces the unit and default value on devices with US measurements. */
  us?: Measurement;
};

// biome-ignore format: one template per line reads as a table
const DEFINITIONS = [
  { key: "water", group: "health", icon: "droplet", colorName: "sky", recordType: "numberNote", unit: "ml", defaultValue: 250, us: { unit: "flOz", defaultValue: 8 } },
  { key: "weight", group: "health", icon: "scale", colorName: "violet", recordType: "numberNote", unit: "kg", cumulative: true, us: { unit: "lb" } },
  { key: "sleep", group: "health", icon: "moon", colorName: "indigo", recordType: "numberNote", unit: "hours" },
  { key: "exercise", group: "habits", icon: "dumbbell", colorName: "green", recordType: "numberNote", unit: "min", defaultValue: 30 },
  { key: "coffee", group: "habits", icon: "coffee", colorName: "orange", recordType: "number", unit: "cups", defaultValue: 1 },
  { key: "meditation", group: "habits", icon: "flower-2", colorName: "teal", recordType: "number", unit: "min", defaultValue: 10 },
  { key: "studyTime", group: "study", icon: "graduation-cap", colorName: "indigo", recordType: "numberNote", unit: "min", defaultValue: 25 },
  { key: "reading", group: "study", icon: "book-open", colorName: "amber", recordType: "numberNote", unit: "pages" },
  { key: "newWords", group: "study", icon: "languages", colorName: "pink", recordType: "numberNote", unit: "words" },
  { key: "babyFeeding", group: "growth", icon: "baby", colorName: "pink", recordType: "numberNote", unit: "ml", us: { unit: "flOz" } },
  { key: "height", group: "growth", icon: "ruler", colorName: "sky", recordType: "numberNote", unit: "cm", cumulative: true, us: { unit: "in" } },
  { key: "plantCare", group: "growth", icon: "sprout", colorName: "green", recordType: "note", unit: null },
  { key: "expenses", group: "money", icon: "receipt", colorName: "rose", recordType: "numberNote", unit: "currency" },
  { key: "income", group: "money", icon: "wallet", colorName: "green", recordType: "numberNote", unit: "currency" },
  { key: "savings", group: "money", icon: "piggy-bank", colorName: "amber", recordType: "numberNote", unit: "currency", cumulative: true },
  { key: "mileage", group: "daily", icon: "car", colorName: "teal", recordType: "numberNote", unit: "km", cumulative: true, us: { unit: "mi" } },
  { key: "medication", group: "daily", icon: "pill", colorName: "rose", recordType: "numberNote", unit: "doses", defaultValue: 1 },
  { key: "diary", group: "daily", icon: "notebook-pen", colorName: "stone", recordType: "note", unit: null },
] as const satisfies readonly TemplateDefinition[];

type Definition = (typeof DEFINITIONS)[number];

/** `key` is also the translation key of the template's name. */
export type Template = Pick<Definition, "key" | "group" | "icon" | "colorName" | "recordType"> & {
  unit: TemplateUnit | null;
  defaultValue: number | null;
  cumulative: boolean;
};

export function listTemplates(usesUsMeasurements: boolean): Template[] {
  return DEFINITIONS.map((definition) => {
    const { key, group, icon, colorName, recordType } = definition;
    const measurement: Measurement =
      usesUsMeasurements && "us" in definition ? definition.us : definition;
    return {
      key,
      group,
      icon,
      colorName,
      recordType,
      unit: measurement.unit,
      defaultValue: measurement.defaultValue ?? null,
      cumulative: "cumulative" in definition,
    };
  });
}

function isCountableUnit(unit: TemplateUnit | null | undefined): unit is CountableUnit {
  return COUNTABLE_UNITS.some((countableUnit) => countableUnit === unit);
}

/** The unit of the template `templateKey` when that unit has plural forms. */
export function findCountableUnit(templateKey: string | null): CountableUnit | null {
  const unit = DEFINITIONS.find(({ key }) => key === templateKey)?.unit;
  return isCountableUnit(unit) ? unit : null;
}
