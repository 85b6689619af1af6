import { screen } from "@testing-library/react-native";

import { REFRESH_DEBOUNCE_MS } from "@/features/spots/useSpots";
import type { Spot } from "@/shared/api/types";
import type { MapViewProps } from "@/shared/device/DeviceServices";
import { createRegion, MAP_SPANS, type Position } from "@/shared/utils/geo";

import { CHIANG_MAI } from "./createTestSpot";
import { createDestinations, createTrip } from "../../../dev/demo/factories";
import { FakeMapView } from "../../../dev/fakes/FakeMapView";
import type { TestDevice } from "../../support/createTestDevice";
import { openTab, renderSignedInApp, runActionAndFlush } from "../../support/renderApp";

const UPCOMING_TRIP = createTrip({
  destinations: createDestinations([
    ["Chiang Mai", "TH", CHIANG_MAI.lat, CHIANG_MAI.lon],
    ["Pai", "TH", 19.36, 98.44],
  ]),
});

/** Opens the Spots tab against a server that returns `spots` for every box. */
export async function renderSpotsTab(spots: Spot[] = [], trips = [UPCOMING_TRIP]) {
  const device = await renderSignedInApp({ trip: trips });
  const { handlers } = device.fakeApi;
  handlers["GET /spots"] = () => ({ status: 200, data: spots });
  handlers["GET /spots/duplicates"] = () => ({ status: 200, data: [] });
  for (const spot of spots) handlers[`GET /spots/${spot.id}`] = () => ({ status: 200, data: spot });
  await openTab("Spots");
  await runActionAndFlush();
  return device;
}

/** Returns the props of the topmost map. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.props as MapViewProps;
}

export async function panMap(center: Position) {
  await runActionAndFlush(() => getMapProps().onRegionChange(createRegion(center, MAP_SPANS.town)));
}

export async function advanceTimers(durationMs = REFRESH_DEBOUNCE_MS) {
  await runActionAndFlush(() => jest.advanceTimersByTime(durationMs));
  await runActionAndFlush();
}

export function listRequests({ fakeApi }: TestDevice, route: string) {
  return fakeApi.requests.filter((request) => request.route === route);
}
