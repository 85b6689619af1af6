// Behavior that the browser preview cannot show.

import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Platform } from "react-native";

import { createItineraryItem, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import {
  enterText,
  openFirstTrip,
  pressButton,
  renderSignedInApp,
  runActionAndFlush,
} from "../../support/renderApp";

function setFontScale(fontScale: number) {
  return runActionAndFlush(() =>
    Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }),
  );
}

beforeEach(async () => {
  await renderSignedInApp({
    trip: [createTrip({ id: DEFAULT_TRIP_ID })],
    itineraryItem: [createItineraryItem({ note: "Car 7" })],
  });
  await openFirstTrip();
});

it.each([
  [1, 62],
  [2, 101],
])("at font scale %i, an itinerary row is %i high", async (fontScale, height) => {
  await setFontScale(fontScale);
  expect(screen.getByTestId("itinerary-item")).toHaveStyle({ height });
});

it("limits the line height together with the font size", async () => {
  await setFontScale(3);
  expect(screen.getByText("Night train")).toHaveStyle({ fontSize: 30, lineHeight: 42 });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    const pressBackButton = () =>
      runActionAndFlush(() => DeviceEventEmitter.emit("hardwareBackPress"));

    it("closes a sheet and stays on its screen", async () => {
      await pressButton("Add plan");
      await pressBackButton();
      expect(screen.queryByLabelText("Title")).toBeNull();
      expect(screen.getByRole("button", { name: "Edit trip" })).toBeOnTheScreen();
    });

    it("asks before leaving an edited trip", async () => {
      await pressButton("Edit trip");
      await enterText("Trip name", "Laos");
      await pressBackButton();
      expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    });

    it("closes only the dialog above an edited sheet", async () => {
      await pressButton("Add plan");
      await enterText("Title", "Market");
      await pressBackButton();
      await pressBackButton();
      expect(screen.getByLabelText("Title")).toHaveDisplayValue("Market");
    });
  });
}
