import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { launchApp, pressControl, waitForIdle } from "@meantime/dev/testing/renderApp";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, NativeModules, Platform } from "react-native";

import { findWidgetConfig, upsertWidgetConfig } from "../../repositories/widgetConfigRepository";
import { deleteTopic } from "../../usecases/topics";
import { updateSettings } from "../../usecases/updateSettings";
import { WIDGET_NAMES } from "./widgetNames";

// Only the Java module is replaced. The library reads it on import, so the import follows it.
const nativeModule = {
  getWidgetInfo: jest.fn(),
  drawWidgetById: jest.fn(),
  finishWidgetConfiguration: jest.fn(),
};
NativeModules.AndroidWidget = nativeModule;
const { registerWidgets, updateDeviceWidgets } = require("./registerWidgets");

const TOPICS = ["Water", "Coffee", "Sleep", "Weight"].map((name, sortOrder) =>
  buildTopic({ id: name.toLowerCase(), name, sortOrder }),
);

/** Places one widget of `kind`, with the id 7, and registers the app as its entry point does. */
async function placeWidget(kind, topicIds, records = []) {
  const services = await createNodeServices({ topics: TOPICS, records });
  services.widgetUpdater = { updateWidgets: () => updateDeviceWidgets(services) };
  if (topicIds) await upsertWidgetConfig(services.database, { widgetId: "7", kind, topicIds });

  const widgetInfo = { widgetName: WIDGET_NAMES[kind], widgetId: 7, width: 320, height: 180 };
  nativeModule.drawWidgetById.mockClear();
  nativeModule.finishWidgetConfiguration.mockClear();
  nativeModule.getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === widgetInfo.widgetName ? [widgetInfo] : [],
  );
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent").mockImplementation();
  registerWidgets(services);

  return {
    services,
    runTask: (widgetAction) => registerTask.mock.lastCall[1]()({ ...widgetInfo, widgetAction }),
    async openConfiguration() {
      const ConfigurationRoot = registerComponent.mock.lastCall[1]();
      render(<ConfigurationRoot widgetInfo={widgetInfo} />);
      await waitForIdle();
    },
  };
}

function flattenTree({ props, children }) {
  return [props, ...children.flatMap(flattenTree)];
}

/** Every value of the native prop `name` in the tree that was drawn last. */
function listDrawnProps(name, systemScheme = "light") {
  const [trees] = nativeModule.drawWidgetById.mock.lastCall;
  return flattenTree(trees[systemScheme]).flatMap((props) => props[name] ?? []);
}

if (Platform.OS === "ios") {
  it("registers and updates on iOS without calling a native module", async () => {
    const { services } = await placeWidget("lastLog", ["water"]);

    await updateDeviceWidgets(services);

    expect(nativeModule.getWidgetInfo).not.toHaveBeenCalled();
  });
} else {
  it("acceptance check 12: refuses a fourth topic for the My logs widget", async () => {
    const { services, openConfiguration } = await placeWidget("myLogs", null);
    await openConfiguration();

    for (const { name } of TOPICS) await pressControl(name, "checkbox");

    expect(screen.getByRole("checkbox", { name: "Weight" })).not.toBeChecked();
    expect(screen.getByRole("alert")).toHaveTextContent(
      "This widget holds 3 topics. Deselect one to choose another.",
    );
    await pressControl("Save");
    const { topicIds } = await findWidgetConfig(services.database, "7");
    expect(topicIds).toEqual(["water", "coffee", "sleep"]);
  });

  it("reconfigures a widget, starting from its saved topic", async () => {
    const { openConfiguration } = await placeWidget("lastLog", ["water"]);
    await openConfiguration();
    expect(screen.getByRole("radio", { name: "Water" })).toBeChecked();

    await pressControl("Coffee", "radio");
    await pressControl("Save");

    expect(listDrawnProps("text")).toEqual(["Coffee", "No logs yet", "+\u00a0Add a log"]);
    expect(nativeModule.finishWidgetConfiguration.mock.calls).toEqual([[7, "ok"]]);
  });

  it("draws the last log in the app's font when Android adds the widget", async () => {
    const records = [buildRecord("2027-01-14 08:40", { value: 250 })];
    const { runTask } = await placeWidget("lastLog", ["water"], records);

    await runTask("WIDGET_ADDED");

    expect(listDrawnProps("text")).toEqual(["Water", "250", "ml", "6h ago", "Thu, 14 Jan, 08:40"]);
    expect(listDrawnProps("fontFamily")[0]).toBe("Outfit_600SemiBold");
  });

  it("gives each My logs button a label and a link to its own Add Record", async () => {
    const { runTask } = await placeWidget("myLogs", ["water", "coffee", "sleep"]);

    await runTask("WIDGET_RESIZED");

    expect(listDrawnProps("accessibilityLabel")).toEqual(["Log Water", "Log Coffee", "Log Sleep"]);
    expect(listDrawnProps("clickActionData")).toEqual([
      { uri: "meantime://topics/water/log" },
      { uri: "meantime://topics/coffee/log" },
      { uri: "meantime://topics/sleep/log" },
    ]);
  });

  it("mirrors the buttons and uses the system font after a change to Arabic", async () => {
    const { services } = await placeWidget("myLogs", ["water", "coffee"]);

    await updateSettings(services, { language: "ar" });
    await waitForIdle();

    expect(listDrawnProps("clickActionData")[0]).toEqual({ uri: "meantime://topics/coffee/log" });
    expect(listDrawnProps("fontFamily")).toEqual([]);
  });

  it.each([
    ["system", ["#ffffff", "#24201e"]],
    ["dark", ["#24201e", "#24201e"]],
  ])("draws both system themes according to the theme setting %s", async (theme, expected) => {
    const { services } = await placeWidget("lastLog", null);

    await updateSettings(services, { theme });
    await waitForIdle();

    const backgrounds = ["light", "dark"].map(
      (scheme) => listDrawnProps("backgroundColor", scheme)[0],
    );
    expect(backgrounds).toEqual(expected);
  });

  it("shows the new week on a refresh while the app is closed", async () => {
    const records = [buildRecord("2027-01-14 08:40")];
    const { services, runTask } = await placeWidget("weekly", ["water"], records);
    await runTask("WIDGET_UPDATE");
    expect(listDrawnProps("text")).toContain("11 Jan – 17 Jan");

    services.clock = { getTime: () => parseLocalTime("2027-01-18 00:10") };
    await runTask("WIDGET_UPDATE");

    expect(listDrawnProps("text")).toEqual([
      "Water",
      "18 Jan – 24 Jan",
      "No logs this week",
      ..."MTWTFSS",
    ]);
  });

  it("redraws after a write", async () => {
    const { services } = await placeWidget("weekly", ["water"]);

    await deleteTopic(services, "water");
    await waitForIdle();

    expect(listDrawnProps("text")).toEqual(["Topic deleted", "Touch and hold to choose a topic"]);
  });

  it("says so when the database cannot be read", async () => {
    const { services, runTask } = await placeWidget("weekly", ["water"]);
    services.sqlFaults.fault = { pattern: /SELECT/, message: "disk I/O error" };

    await runTask("WIDGET_UPDATE");

    expect(listDrawnProps("text")[0]).toBe("This could not be loaded");
  });

  it("deletes the configuration of a removed widget", async () => {
    const { services, runTask } = await placeWidget("weekly", ["water"]);

    await runTask("WIDGET_DELETED");

    expect(await findWidgetConfig(services.database, "7")).toBeNull();
  });

  it("opens Add Record from a button's link without writing a record", async () => {
    const { services, runTask } = await placeWidget("myLogs", ["coffee"]);
    await runTask("WIDGET_ADDED");

    await launchApp(services, listDrawnProps("clickActionData")[0].uri);

    expect(await screen.findByRole("button", { name: "Save" })).toBeOnTheScreen();
    expect(await services.database.query("SELECT id FROM records")).toEqual([]);
  });
}
