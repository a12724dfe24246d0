export type WidgetUpdater = {
  /** Redraws every home-screen widget from the database. */
  updateWidgets(): Promise<void>;
};
