import { defineScene } from "./scenes";

// One pass over the main screens, for checking a translation: `npm run screenshots -- -g tour`.
defineScene("tour", async ({ t, openPreview, findControl, waitForTransition, captureScreen }) => {
  await openPreview();
  await waitForTransition();
  await findControl(t("topics:home.oneTap", { value: "250 ml", name: "Water" })).click();
  await captureScreen("tour-home");
  await findControl(t("topics:home.addLog", { name: "Water" })).click();
  await captureScreen("tour-record");
  await findControl(t("actions.close")).click();
  await findControl("Water").click();
  for (const tab of ["calendar", "interval", "stats"]) {
    await findControl(t(`topics:detail.${tab}`), "tab").click();
    await captureScreen(`tour-${tab}`);
  }
  await findControl(t("topics:editor.editTitle")).click();
  await captureScreen("tour-editor");
  await openPreview("/settings");
  await captureScreen("tour-settings");
  await findControl(t("settings:backup")).click();
  await captureScreen("tour-backup");
});
