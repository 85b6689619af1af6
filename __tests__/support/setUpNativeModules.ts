import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import "./setUpExpoModules";

// FlashList's setup replaces the component with an export that the package does not have.
jest.dontMock("@shopify/flash-list");
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Never idle, so screen tests do not project covers.
globalThis.requestIdleCallback = () => 0;
