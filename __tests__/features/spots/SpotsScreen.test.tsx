import { screen } from "@testing-library/react-native";

import { UNREACHABLE_RETRY_MS } from "@/features/spots/useSpots";
import { WORLD_REGION } from "@/shared/utils/geo";

import { CHIANG_MAI, createTestSpot } from "./createTestSpot";
import { advanceTimers, getMapProps, listRequests, panMap, renderSpotsTab } from "./renderSpotsTab";
import { createErrorResponse, type FakeResponse } from "../../../dev/fakes/createFakeApi";
import { openTab, pressButton, pressControl, runActionAndFlush } from "../../support/renderApp";

const PIN = { name: "Noodle stall, Food" };
const NEARBY = { lat: 18.8, lon: 98.99 };

describe("map", () => {
  it("opens on the first destination of the next trip", async () => {
    await renderSpotsTab();
    expect(getMapProps().targetRegion).toMatchObject(CHIANG_MAI);
  });

  it("shows only the pins of the selected category", async () => {
    await renderSpotsTab([createTestSpot(), createTestSpot({ name: "Dorm", category: "stay" })]);
    await pressControl("radio", "Stay");
    expect(await screen.findByRole("button", { name: "Dorm, Stay" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", PIN)).toBeNull();
  });

  it("requests only the selected category", async () => {
    const device = await renderSpotsTab();
    await pressControl("radio", "Stay");
    await advanceTimers();
    expect(listRequests(device, "GET /spots").at(-1)?.params.category).toBe("stay");
  });

  it("lists the spots of a cluster that no zoom level separates", async () => {
    await renderSpotsTab([createTestSpot(), createTestSpot({ name: "Roti cart" })]);
    await pressButton("2 spots");
    expect(screen.getByRole("button", { name: "Roti cart, Food · Cheap" })).toBeOnTheScreen();
  });

  it("debounces region changes into one request", async () => {
    const device = await renderSpotsTab();
    device.fakeApi.requests.length = 0;
    await panMap({ lat: 19, lon: 99 });
    await panMap({ lat: 20, lon: 100 });
    await advanceTimers();
    expect(listRequests(device, "GET /spots").map(({ params }) => params.bbox)).toEqual([
      "99.75,19.75,100.25,20.25",
    ]);
  });

  it("ignores a response that arrives after a newer one", async () => {
    const { fakeApi } = await renderSpotsTab();
    let sendStaleResponse: (response: FakeResponse) => void;
    fakeApi.handlers["GET /spots"] = () => new Promise((resolve) => (sendStaleResponse = resolve));
    await panMap(NEARBY);
    await advanceTimers();
    fakeApi.handlers["GET /spots"] = () => ({ status: 200, data: [createTestSpot()] });
    await panMap(CHIANG_MAI);
    await advanceTimers();

    await runActionAndFlush(() => sendStaleResponse({ status: 200, data: [] }));
    expect(screen.getByRole("button", PIN)).toBeOnTheScreen();
  });

  it("falls back to a list sorted by distance when it fails to load", async () => {
    await renderSpotsTab([
      createTestSpot({ id: "a", name: "Far", lat: CHIANG_MAI.lat + 0.1 }),
      createTestSpot({ id: "b", name: "Near", lat: CHIANG_MAI.lat + 0.002 }),
    ]);
    await runActionAndFlush(getMapProps().onLoadFailure);
    const [firstRow, secondRow] = await screen.findAllByTestId("spot-row");
    expect(firstRow).toHaveAccessibleName("Near, Food · Cheap · 220 m, 4 up-votes");
    expect(secondRow).toHaveAccessibleName("Far, Food · Cheap · 11 km, 4 up-votes");
  });

  it("returns from the list to the panned position", async () => {
    await renderSpotsTab();
    await panMap(NEARBY);
    await pressButton("List");
    await pressButton("Map");
    expect(getMapProps().targetRegion).toMatchObject(NEARBY);
  });

  it("offers to sign in again after a 401", async () => {
    const { fakeApi } = await renderSpotsTab();
    fakeApi.handlers["GET /spots"] = () => createErrorResponse(401, "invalid_session");
    await panMap(NEARBY);
    await advanceTimers();
    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("Near me", () => {
  it("is the only control that requests the position", async () => {
    const { location } = await renderSpotsTab();
    expect(location.requestCount).toBe(0);
    await pressButton("Near me");
    expect(location.requestCount).toBe(1);
  });

  it("shows the whole world when permission is denied and there is no trip", async () => {
    await renderSpotsTab([], []);
    const previousTarget = getMapProps().targetRegion;
    await panMap(NEARBY);
    await pressButton("Near me");
    expect(getMapProps().targetRegion).not.toBe(previousTarget);
    expect(getMapProps().targetRegion).toEqual(WORLD_REGION);
  });

  it("does not store the position", async () => {
    const { location, sqlConnection } = await renderSpotsTab([createTestSpot()]);
    const runStatement = jest.spyOn(sqlConnection, "runStatement");
    location.result = { status: "found", position: { lat: 18.7777, lon: 98.9999 } };
    await pressButton("Near me");
    await advanceTimers();

    const writeStatements = runStatement.mock.calls.filter(([sql]) => /^(insert|update)/.test(sql));
    expect(writeStatements).not.toEqual([]);
    expect(JSON.stringify(writeStatements)).not.toMatch(/18\.7777|98\.9999/);
  });

  it("opens the system settings from the hint", async () => {
    const { location } = await renderSpotsTab();
    await pressButton("Near me");
    await pressButton("Open");
    expect(location.hasOpenedSettings).toBe(true);
  });

  it.each([
    ["disabled", /^Location is switched off/],
    ["unavailable", /^Couldn't find your location/],
  ] as const)("has its own message for the status %s", async (status, message) => {
    const { location } = await renderSpotsTab();
    location.result = { status };
    await pressButton("Near me");
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("offline", () => {
  async function renderOfflineTab() {
    const device = await renderSpotsTab([createTestSpot()]);
    await runActionAndFlush(() => device.connectivity.setOnline(false));
    return device;
  }

  it("shows the cached pins with the Offline badge", async () => {
    await renderOfflineTab();
    expect(screen.getByRole("button", PIN)).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("explains that a long press needs a connection", async () => {
    await renderOfflineTab();
    await runActionAndFlush(() => getMapProps().onLongPress(NEARBY));
    expect(screen.getByText("Adding a spot needs a connection.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });

  it("moves to another destination of the trip", async () => {
    await renderOfflineTab();
    await pressButton(/^Search places/);
    await pressButton("Pai, Thailand");
    expect(getMapProps().targetRegion).toMatchObject({ lat: 19.36, lon: 98.44 });
  });

  it("removes a deleted spot after reconnecting", async () => {
    const { connectivity, fakeApi } = await renderOfflineTab();
    fakeApi.handlers["GET /spots"] = () => ({ status: 200, data: [] });
    await runActionAndFlush(() => connectivity.setOnline(true));
    expect(await screen.findByText("No spots here yet")).toBeOnTheScreen();
  });

  it("enables Add again once an unreachable server answers", async () => {
    const { connectivity } = await renderSpotsTab();
    connectivity.isOnline = false;
    await panMap(NEARBY);
    await advanceTimers();
    expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();

    connectivity.isOnline = true;
    await advanceTimers(UNREACHABLE_RETRY_MS);
    expect(screen.getByRole("button", { name: "Add" })).toBeEnabled();
  });
});

it("clears the cached spots on sign-out", async () => {
  const { sqlConnection } = await renderSpotsTab([createTestSpot()]);
  await screen.findByRole("button", PIN);
  await openTab("Settings");
  await pressButton("Sign out");
  expect(await sqlConnection.runStatement("SELECT id FROM cached_spots", [])).toEqual([]);
});
