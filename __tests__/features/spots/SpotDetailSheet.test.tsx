import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createTestSpot } from "./createTestSpot";
import { listRequests, renderSpotsTab } from "./renderSpotsTab";
import { createErrorResponse, type FakeResponse } from "../../../dev/fakes/createFakeApi";
import {
  listSentRecords,
  openTab,
  pressButton,
  pressControl,
  runActionAndFlush,
} from "../../support/renderApp";

const SPOT = createTestSpot();
const PIN = /^Noodle stall, Food/;

async function openDetail(spot = SPOT) {
  const device = await renderSpotsTab([spot]);
  await pressButton(PIN);
  await runActionAndFlush();
  return device;
}

it("shows every field of the spot", async () => {
  await openDetail();
  for (const text of [
    SPOT.name,
    SPOT.description,
    "Food · Cheap",
    "Shared by slowboat · 12 Dec 2026",
    "Up-vote · 4",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("offers neither Edit nor Delete for another author's spot", async () => {
  await openDetail();
  expect(screen.queryByRole("button", { name: /^(Edit|Delete)$/ })).toBeNull();
});

it("does not offer Report to the author", async () => {
  await openDetail(createTestSpot({ isAuthor: true }));
  expect(screen.queryByRole("button", { name: "Report" })).toBeNull();
});

it("sends the chosen reason with a report", async () => {
  const device = await openDetail();
  const route = `POST /spots/${SPOT.id}/report`;
  device.fakeApi.handlers[route] = () => ({ status: 204 });
  await pressButton("Report");
  await pressButton(/^Closed/);
  expect(listRequests(device, route)).toMatchObject([{ body: { reason: "closed" } }]);
});

it("sends a failed up-vote again on Retry", async () => {
  const { fakeApi } = await openDetail();
  const route = `POST /spots/${SPOT.id}/vote`;
  fakeApi.handlers[route] = () => ({ status: 502, headers: {} });
  await pressButton("Up-vote · 4");
  fakeApi.handlers[route] = () => ({ status: 200, data: { ...SPOT, upvotes: 5, hasVoted: true } });
  await pressButton("Retry");
  expect(await screen.findByText("Up-voted · 5")).toBeOnTheScreen();
});

it("does not cache an up-vote whose response arrives after sign-out", async () => {
  const { fakeApi, sqlConnection } = await openDetail();
  let sendResponse: (response: FakeResponse) => void;
  fakeApi.handlers[`POST /spots/${SPOT.id}/vote`] = () =>
    new Promise((resolve) => (sendResponse = resolve));
  await pressButton("Up-vote · 4");
  await pressButton("Close");
  await openTab("Settings");
  await pressButton("Sign out");
  await screen.findByRole("button", { name: "Sign in" });

  await runActionAndFlush(() => sendResponse({ status: 200, data: SPOT }));
  expect(await sqlConnection.runStatement("SELECT id FROM cached_spots", [])).toEqual([]);
});

it("removes a cached spot that the server no longer has", async () => {
  const { fakeApi } = await renderSpotsTab([SPOT]);
  fakeApi.handlers[`GET /spots/${SPOT.id}`] = () => createErrorResponse(404, "not_found");
  await pressButton(PIN);
  await pressButton("Back to spots");
  expect(screen.queryByRole("button", { name: PIN })).toBeNull();
});

it("turns off voting and reporting while offline", async () => {
  const { connectivity } = await openDetail();
  await runActionAndFlush(() => connectivity.setOnline(false));
  expect(screen.getByRole("button", { name: "Up-vote · 4" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Report" })).toBeDisabled();
});

it("copies the name and position to an itinerary item while offline", async () => {
  const device = await openDetail();
  await runActionAndFlush(() => device.connectivity.setOnline(false));
  await pressButton("Add to itinerary");
  await pressButton(/^Northern Thailand,/);
  await pressButton("Unscheduled");
  await runActionAndFlush(() => device.connectivity.setOnline(true));
  expect(listSentRecords(device)).toMatchObject([
    { title: SPOT.name, date: null, lat: SPOT.lat, lon: SPOT.lon, spotId: SPOT.id },
  ]);
});

it("gives the itinerary item the chosen day", async () => {
  const device = await openDetail();
  await pressButton("Add to itinerary");
  await pressButton(/^Northern Thailand,/);
  await pressControl("radio", / 2 March 2027/);
  expect(listSentRecords(device)).toMatchObject([{ date: "2027-03-02" }]);
});

it("opens the maps app at the spot's position", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openDetail();
  await pressButton("Directions");
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=18.7904,98.9847$/));
});

it("leads from Add to itinerary to the Trip editor when there is no trip", async () => {
  await renderSpotsTab([SPOT], []);
  await pressButton(PIN);
  await pressButton("Add to itinerary");
  await pressButton("New trip");
  expect(await screen.findByLabelText("Trip name")).toBeOnTheScreen();
});
