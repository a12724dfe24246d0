import type { WidgetUpdater } from "@meantime/mobile/src/platform/widgetUpdater";

export type FakeWidgetUpdater = WidgetUpdater & { updateCount: number };

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  const updater: FakeWidgetUpdater = {
    updateCount: 0,
    async updateWidgets() {
      updater.updateCount++;
    },
  };
  return updater;
}
