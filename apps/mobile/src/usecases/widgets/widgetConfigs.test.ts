import { buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { describe, expect, it } from "vitest";

import { findWidgetConfig } from "../../repositories/widgetConfigRepository";
import { saveWidgetConfig, toggleWidgetTopic } from "./widgetConfigs";

describe("toggleWidgetTopic", () => {
  it("appends a topic to My logs", () => {
    expect(toggleWidgetTopic("myLogs", ["b", "c"], "a")).toEqual(["b", "c", "a"]);
  });

  it("refuses a fourth topic for My logs", () => {
    expect(toggleWidgetTopic("myLogs", ["a", "b", "c"], "d")).toBeNull();
  });

  it("deselects a topic when My logs is full", () => {
    expect(toggleWidgetTopic("myLogs", ["a", "b", "c"], "b")).toEqual(["a", "c"]);
  });

  it.each(["lastLog", "weekly"])("replaces the one topic of %s", (kind) => {
    expect(toggleWidgetTopic(kind, ["a"], "b")).toEqual(["b"]);
  });
});

describe("saveWidgetConfig", () => {
  const config = { widgetId: "7", kind: "myLogs", topicIds: ["water"] };

  it("replaces the configuration of the same widget", async () => {
    const services = await createNodeServices();
    await saveWidgetConfig(services, config);

    await saveWidgetConfig(services, { ...config, topicIds: ["coffee", "water"] });

    expect(await findWidgetConfig(services.database, "7")).toEqual({
      widgetId: "7",
      kind: "myLogs",
      topicIds: ["coffee", "water"],
    });
  });

  it("has redrawn the widgets when it resolves", async () => {
    const services = await createNodeServices({ topics: [buildTopic()] });
    let isRedrawn = false;
    services.widgetUpdater.updateWidgets = async () => {
      await new Promise(setImmediate);
      isRedrawn = true;
    };

    await saveWidgetConfig(services, config);

    expect(isRedrawn).toBe(true);
  });
});
