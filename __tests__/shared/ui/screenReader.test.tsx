import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createDayItems, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import type { TestDevice } from "../../support/createTestDevice";
import {
  openFirstTrip,
  pressButton,
  renderSignedInApp,
  runAccessibilityAction,
  runActionAndFlush,
} from "../../support/renderApp";

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);
let device: TestDevice;

const getFocusedProps = () => device.setScreenReaderFocus.mock.lastCall[0].props;

beforeEach(async () => {
  device = await renderSignedInApp({
    trip: [createTrip({ id: DEFAULT_TRIP_ID })],
    itineraryItem: createDayItems(["A", "B", "C"]),
  });
  await openFirstTrip();
  announceMock.mockClear();
});

it("announces a field error", async () => {
  await pressButton("Add plan");
  await pressButton("Save");
  expect(announceMock).toHaveBeenCalledWith("Give this plan a title.");
});

it("announces a repeated toast each time, with its Undo", async () => {
  await runAccessibilityAction(screen.getByRole("button", { name: "A" }), "moveDown");
  await runAccessibilityAction(screen.getByRole("button", { name: "A" }), "moveDown");
  expect(announceMock.mock.calls.flat()).toEqual(Array(2).fill("Moved “A”. Undo is available."));
});

it("focuses the heading of a sheet once it has opened", async () => {
  await pressButton("Add plan");
  await runActionAndFlush(() => jest.advanceTimersByTime(1000));
  expect(getFocusedProps().role).toBe("heading");
});

it("returns focus to a row after Move down", async () => {
  await runAccessibilityAction(screen.getByRole("button", { name: "A" }), "moveDown");
  expect(getFocusedProps().accessibilityLabel).toBe("A");
});
