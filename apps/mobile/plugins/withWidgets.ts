import path from "node:path";

import { LANGUAGES } from "@meantime/domain";
import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} from "expo/config-plugins";
import type { ResourcePath, Widget } from "react-native-android-widget";

import { WIDGET_NAMES } from "../src/features/widgets/widgetNames";
import { WIDGET_KINDS, type WidgetKind } from "../src/repositories/widgetConfigRepository";
import { FONTS } from "../src/theme/typography";
import { getStringName, writeWidgetStrings } from "./widgetStrings";

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const LOCALES_DIRECTORY = path.join(PROJECT_DIRECTORY, "../../packages/i18n/src/locales");
/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

type WidgetSize = Pick<Widget, "minWidth" | "minHeight" | "targetCellWidth" | "targetCellHeight">;

const WIDGET_SIZES: Record<WidgetKind, WidgetSize> = {
  lastLog: { minWidth: "110dp", minHeight: "110dp", targetCellWidth: 2, targetCellHeight: 2 },
  myLogs: { minWidth: "180dp", minHeight: "40dp", targetCellWidth: 4, targetCellHeight: 1 },
  weekly: { minWidth: "220dp", minHeight: "110dp", targetCellWidth: 4, targetCellHeight: 2 },
};

function createWidget(kind: WidgetKind): Widget {
  return {
    ...WIDGET_SIZES[kind],
    name: WIDGET_NAMES[kind],
    label: `@string/${getStringName(kind, "label")}`,
    // Any text makes the library refer to the description resource, which is replaced below.
    description: kind,
    previewImage: `./assets/widgets/${kind}.png`,
    resizeMode: "horizontal|vertical",
    widgetFeatures: "reconfigurable",
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

function getFontPath(fontFamily: string): ResourcePath {
  const variant = fontFamily.replace("Outfit_", "");
  const fontPath = require.resolve(`@expo-google-fonts/outfit/${variant}/${fontFamily}.ttf`);
  return `./${path.relative(PROJECT_DIRECTORY, fontPath)}`;
}

const withoutUntranslatedDescriptions: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    for (const kind of WIDGET_KINDS) {
      const name = getStringName(kind, "description");
      AndroidConfig.Strings.removeStringItem(name, stringsConfig.modResults);
    }
    return stringsConfig;
  });

const withTranslatedStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await writeWidgetStrings(LANGUAGES, LOCALES_DIRECTORY, resourceDirectory);
      return modConfig;
    },
  ]);

/** The plugin listed first edits a file last. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutUntranslatedDescriptions,
    withTranslatedStrings,
    [
      "react-native-android-widget",
      {
        widgets: WIDGET_KINDS.map(createWidget),
        fonts: Object.values(FONTS).map(({ fontFamily }) => getFontPath(fontFamily)),
      },
    ],
  ]);

export default withWidgets;
