import { readFileSync } from "node:fs";
import path from "node:path";

import type { Language } from "@meantime/domain";
import type englishTexts from "@meantime/i18n/src/locales/en/widgets.json";
import { AndroidConfig, XML } from "expo/config-plugins";

import { WIDGET_NAMES } from "../src/features/widgets/widgetNames";
import { WIDGET_KINDS, type WidgetKind } from "../src/repositories/widgetConfigRepository";
import { getValuesDirectoryName } from "./androidLocales";

const TEXT_FIELDS = ["label", "description"] as const;

/** For "description", the name that react-native-android-widget writes into the provider's XML. */
export function getStringName(kind: WidgetKind, field: (typeof TEXT_FIELDS)[number]): string {
  return `widget_${WIDGET_NAMES[kind].toLowerCase()}_${field}`;
}

/** Writes the widget picker's texts as string resources, for each of `languages`. */
export async function writeWidgetStrings(
  languages: readonly Language[],
  localesDirectory: string,
  resourceDirectory: string,
): Promise<void> {
  for (const language of languages) {
    const sourcePath = path.join(localesDirectory, language, "widgets.json");
    const { picker }: typeof englishTexts = JSON.parse(readFileSync(sourcePath, "utf8"));
    const items = WIDGET_KINDS.flatMap((kind) =>
      TEXT_FIELDS.map((field) =>
        AndroidConfig.Resources.buildResourceItem({
          name: getStringName(kind, field),
          value: picker[kind][field],
        }),
      ),
    );
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, getValuesDirectoryName(language), "widget_strings.xml"),
      xml: { resources: { string: items } },
    });
  }
}
