import { screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createTrip } from "../../../dev/demo/factories";
import { renderSignedInApp, runActionAndFlush } from "../../support/renderApp";

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return runActionAndFlush(() => appStateListeners.forEach((listener) => listener(state)));
}

it("closes the event stream in the background and reopens it in the foreground", async () => {
  const { eventStream } = await renderSignedInApp();
  await setAppState("background");
  await setAppState("active");
  expect(eventStream.connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("pulls with one request on return to the foreground", async () => {
  const { fakeApi } = await renderSignedInApp();
  await setAppState("background");
  fakeApi.requests.length = 0;
  await setAppState("active");
  expect(fakeApi.requests.map(({ route }) => route)).toEqual(["GET /sync"]);
});

it("recomputes today on return to the foreground, when no timer has fired", async () => {
  const { clock } = await renderSignedInApp({ trip: [createTrip()] });
  await setAppState("background");
  clock.getTime = () => Date.parse("2027-03-02T12:00");
  await setAppState("active");
  expect(screen.getByText("Day 2 of 5")).toBeOnTheScreen();
});
