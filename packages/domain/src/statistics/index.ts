export * from "./axisScale";
export * from "./intervals";
export * from "./loggedDays";
export * from "./metrics";
export * from "./series";
