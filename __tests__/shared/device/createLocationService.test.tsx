import * as Location from "expo-location";

import { createLocationService, LOCATION_TIMEOUT_MS } from "@/shared/device/createLocationService";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);
const clock = createFakeClock(0);
const { requestPosition } = createLocationService(clock);

function createLocation(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

function setPermission(granted: boolean) {
  const response = { granted } as Location.LocationPermissionResponse;
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expoLocation.getCurrentPositionAsync.mockResolvedValue(createLocation(18.79, 98.98));
});

it("returns the current position", async () => {
  expect(await requestPosition()).toEqual({
    status: "found",
    position: { lat: 18.79, lon: 98.98 },
  });
});

it("prefers a recent position to waiting for a new one", async () => {
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(createLocation(13.75, 100.5));
  expect(await requestPosition()).toMatchObject({ position: { lat: 13.75, lon: 100.5 } });
});

it("returns denied when permission is refused", async () => {
  setPermission(false);
  expect(await requestPosition()).toEqual({ status: "denied" });
});

it("returns disabled, without a permission request, when location is switched off", async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await requestPosition()).toEqual({ status: "disabled" });
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("returns unavailable after LOCATION_TIMEOUT_MS", async () => {
  expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = requestPosition();
  await new Promise(setImmediate);
  clock.advanceTime(LOCATION_TIMEOUT_MS);
  expect(await result).toEqual({ status: "unavailable" });
});

it("returns unavailable when expo-location rejects", async () => {
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error("no location provider"));
  expect(await requestPosition()).toEqual({ status: "unavailable" });
});
