import { screen } from "@testing-library/react-native";

import {
  enterText,
  listSentRecords,
  pressButton,
  pressControl,
  renderSignedInApp,
} from "../../support/renderApp";

const PAI = { name: "Pai", lat: 19.36, lon: 98.44, countryCode: "TH", region: "Mae Hong Son" };

async function openNewTripEditor(places = [PAI]) {
  const device = await renderSignedInApp();
  device.fakeApi.handlers["GET /places"] = () => ({ status: 200, data: places });
  await pressButton("New trip");
  return device;
}

async function searchDestination(query: string) {
  await pressButton("Add destination");
  await enterText("Search places", query);
}

it("suggests the trip's name from a chosen place", async () => {
  await openNewTripEditor();
  await searchDestination("pai");
  await pressButton("Pai, Mae Hong Son, Thailand");
  expect(screen.getByLabelText("Trip name")).toHaveDisplayValue("Pai");
});

it("saves a destination with its position and country", async () => {
  const device = await openNewTripEditor();
  await searchDestination("pai");
  await pressButton("Pai, Mae Hong Son, Thailand");
  for (const fieldName of [/^Start date:/, /^End date:/]) {
    await pressButton(fieldName);
    await pressControl("radio", / 20 January 2027/);
  }
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([
    { destinations: [{ name: "Pai", lat: 19.36, lon: 98.44, countryCode: "TH", order: 0 }] },
  ]);
});

it("keeps a typed trip name when a place is chosen", async () => {
  await openNewTripEditor();
  await enterText("Trip name", "Hills");
  await searchDestination("pai");
  await pressButton("Pai, Mae Hong Son, Thailand");
  expect(screen.getByLabelText("Trip name")).toHaveDisplayValue("Hills");
});

it("credits the place data under the results", async () => {
  await openNewTripEditor();
  await searchDestination("pai");
  expect(await screen.findByText(/GeoNames.*Wikivoyage/)).toBeOnTheScreen();
});

it("shows No places found for an empty result", async () => {
  await openNewTripEditor([]);
  await searchDestination("qqqq");
  expect(await screen.findByText("No places found")).toBeOnTheScreen();
});

it("searches again on Retry after a failure", async () => {
  const { connectivity } = await openNewTripEditor();
  connectivity.isOnline = false;
  await searchDestination("pai");
  await screen.findByText("Couldn't search");
  connectivity.isOnline = true;
  await pressButton("Retry");
  expect(await screen.findByText("Mae Hong Son, Thailand")).toBeOnTheScreen();
});
