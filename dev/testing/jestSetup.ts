import "react-native-gesture-handler/jestSetup";

import { queryClient } from "@meantime/mobile/src/state/queryClient";
import { dismissToast } from "@meantime/mobile/src/state/toastStore";
import { cleanup, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 5000 });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));

// Jest has no layout engine: lists get a viewport of 400 × 900 and rows a height of 60.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  queryClient.clear();
  dismissToast();
});
