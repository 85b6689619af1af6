import { screen } from "@testing-library/react-native";

import { createTrip } from "../../../dev/demo/factories";
import {
  enterText,
  listSentRecords,
  openFirstTrip,
  pressButton,
  renderSignedInApp,
  runActionAndFlush,
} from "../../support/renderApp";
import { getMapProps, panMap } from "../spots/renderSpotsTab";

const POSITION = { lat: 19.36, lon: 98.44 };

async function openDestinationPicker() {
  await renderSignedInApp();
  await pressButton("New trip");
  await pressButton("Add destination");
  await pressButton("Pick on the map");
}

it("gives an itinerary item the typed name and the picked position", async () => {
  const device = await renderSignedInApp({ trip: [createTrip()] });
  await openFirstTrip();
  await pressButton("Add plan");
  await enterText("Title", "Check in");
  await pressButton(/^Place:/);
  await enterText("Search places", "River hostel");
  await pressButton("Pick on the map");
  await panMap(POSITION);
  await pressButton("Use this point");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ placeName: "River hostel", ...POSITION }]);
});

it("requires a name", async () => {
  await openDestinationPicker();
  await pressButton("Use this point");
  expect(await screen.findByText("Give this place a name.")).toBeOnTheScreen();
});

it("opens at the trip's last destination", async () => {
  await openDestinationPicker();
  await enterText("Place name", "Pai");
  await panMap(POSITION);
  await pressButton("Use this point");
  await pressButton("Add destination");
  await pressButton("Pick on the map");
  expect(getMapProps().targetRegion).toMatchObject(POSITION);
});

it("centres the map on a long press", async () => {
  await openDestinationPicker();
  await runActionAndFlush(() => getMapProps().onLongPress(POSITION));
  expect(getMapProps().targetRegion).toMatchObject(POSITION);
});

it("keeps the typed name through a map failure and Retry", async () => {
  await openDestinationPicker();
  await enterText("Place name", "Pai");
  await runActionAndFlush(getMapProps().onLoadFailure);
  await pressButton("Retry");
  expect(screen.getByLabelText("Place name")).toHaveDisplayValue("Pai");
});
