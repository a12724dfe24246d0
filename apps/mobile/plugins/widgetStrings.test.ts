import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { writeWidgetStrings } from "./widgetStrings";

async function generateResources(languages, label = "Label") {
  const directory = mkdtempSync(path.join(tmpdir(), "widget-strings-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const texts = { label, description: "Description" };
  for (const language of languages) {
    mkdirSync(path.join(directory, language));
    writeFileSync(
      path.join(directory, language, "widgets.json"),
      JSON.stringify({ picker: { lastLog: texts, myLogs: texts, weekly: texts } }),
    );
  }
  await writeWidgetStrings(languages, directory, path.join(directory, "res"));
  return path.join(directory, "res");
}

describe("writeWidgetStrings", () => {
  it("writes one resource directory for each language", async () => {
    const resourceDirectory = await generateResources(["en", "id", "pt-BR", "zh-Hant"]);

    expect(readdirSync(resourceDirectory)).toEqual([
      "values",
      "values-b+in",
      "values-b+pt+BR",
      "values-b+zh+Hant",
    ]);
  });

  it("escapes text for XML and for Android", async () => {
    const resourceDirectory = await generateResources(["fr"], "L'eau & <thé>");

    expect(
      readFileSync(path.join(resourceDirectory, "values-b+fr/widget_strings.xml"), "utf8"),
    ).toContain(`<string name="widget_lastlogwidget_label">L\\'eau &amp; &lt;thé&gt;</string>`);
  });
});
