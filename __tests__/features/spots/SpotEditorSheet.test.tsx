import { screen } from "@testing-library/react-native";

import type { Spot } from "@/shared/api/types";

import { createTestSpot } from "./createTestSpot";
import { getMapProps, listRequests, panMap, renderSpotsTab } from "./renderSpotsTab";
import { createErrorResponse } from "../../../dev/fakes/createFakeApi";
import { enterText, pressButton, pressControl, runActionAndFlush } from "../../support/renderApp";

const POSITION = { lat: 18.8, lon: 98.99 };
const PAI = { name: "Pai", lat: 19.36, lon: 98.44, countryCode: "TH", region: "Mae Hong Son" };

async function openFilledEditor() {
  const serverSpots: Spot[] = [];
  const device = await renderSpotsTab(serverSpots);
  device.fakeApi.handlers["GET /places"] = () => ({ status: 200, data: [PAI] });
  device.fakeApi.handlers["POST /spots"] = ({ body }) => {
    serverSpots.push(createTestSpot(body));
    return { status: 201, data: serverSpots.at(-1) };
  };
  await runActionAndFlush(() => getMapProps().onLongPress(POSITION));
  await enterText("Name", "Sunset rock");
  await enterText("Description", "Worth the walk.");
  return device;
}

it("saves the fields with the long-pressed position", async () => {
  const device = await openFilledEditor();
  await pressControl("radio", "Viewpoint");
  await pressControl("radio", "Mid-range");
  await pressButton("Save");
  expect(listRequests(device, "POST /spots")[0]?.body).toEqual({
    id: expect.any(String),
    name: "Sunset rock",
    description: "Worth the walk.",
    category: "viewpoint",
    priceLevel: 2,
    ...POSITION,
  });
});

it("saves a position picked on the map", async () => {
  const device = await openFilledEditor();
  await pressButton(/^Position:/);
  await panMap({ lat: 18.81, lon: 98.97 });
  await pressButton("Use this point");
  await pressButton("Save");
  expect(listRequests(device, "POST /spots")).toMatchObject([{ body: { lat: 18.81, lon: 98.97 } }]);
});

it("moves the map to a spot whose position came from place search", async () => {
  await openFilledEditor();
  await pressButton("Search");
  await enterText("Search places", "pai");
  await pressButton("Pai, Mae Hong Son, Thailand");
  await pressButton("Save");
  expect(getMapProps().targetRegion).toMatchObject({ lat: PAI.lat, lon: PAI.lon });
});

it("keeps the form after a failed save", async () => {
  const { connectivity } = await openFilledEditor();
  connectivity.isOnline = false;
  await pressButton("Save");
  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunset rock");
});

it("saves nothing when the duplicate warning is cancelled", async () => {
  const device = await openFilledEditor();
  device.fakeApi.handlers["GET /spots/duplicates"] = () => ({
    status: 200,
    data: [createTestSpot()],
  });
  await pressButton("Save");
  await pressButton("Keep editing");
  expect(listRequests(device, "POST /spots")).toEqual([]);
});

it("turns Retry-After into the time of the next allowed spot", async () => {
  const { fakeApi } = await openFilledEditor();
  fakeApi.handlers["POST /spots"] = () => ({
    ...createErrorResponse(429, "spot_limit_reached"),
    headers: { "daypack-api": "1", "retry-after": "3601" },
  });
  await pressButton("Save");
  expect(await screen.findByText(/the next one today at 10:42/)).toBeOnTheScreen();
});

it("asks before discarding typed text", async () => {
  await openFilledEditor();
  await pressButton("Close");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
