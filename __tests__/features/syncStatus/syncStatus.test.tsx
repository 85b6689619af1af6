import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createTrip } from "../../../dev/demo/factories";
import {
  createErrorResponse,
  createSyncResponse,
  type FakeApi,
} from "../../../dev/fakes/createFakeApi";
import { createTestDevice } from "../../support/createTestDevice";
import {
  enterText,
  openFirstTrip,
  pressButton,
  renderApp,
  renderSignedInApp,
  runAndSettle,
} from "../../support/renderApp";
import { storeSignedInAccount, SYNCED_AT } from "../../support/storeSignedInAccount";

type Handler = FakeApi["handlers"][string];

const respondNever = () => new Promise<never>(() => {});
const respondUnavailable = () => createErrorResponse(503, "database_unavailable");

async function addItemWithHandler(handler: Handler) {
  const device = await renderSignedInApp({ trip: [createTrip()] });
  device.fakeApi.handlers.PUT = handler;
  await openFirstTrip();
  await pressButton("Add plan");
  await enterText("Title", "Night market");
  await pressButton("Save");
  return device;
}

async function renderBeforeFirstPull(handler: Handler) {
  const device = await createTestDevice();
  await storeSignedInAccount(device, {});
  await device.sqlConnection.runStatement("UPDATE account SET has_completed_pull = 0", []);
  device.fakeApi.handlers["GET /sync"] = handler;
  await renderApp(device);
}

it("shows Syncing while a change is being sent", async () => {
  await addItemWithHandler(respondNever);
  await pressButton("Back");
  expect(screen.getByText("Syncing")).toBeOnTheScreen();
});

it("shows Offline with the number of waiting changes", async () => {
  await addItemWithHandler(respondUnavailable);
  await pressButton("Back");
  expect(screen.getByText("Offline · 1 waiting")).toBeOnTheScreen();
});

it("shows a banner after 5 failed attempts, until Retry succeeds", async () => {
  const { clock, fakeApi } = await addItemWithHandler(respondUnavailable);
  for (let retry = 0; retry < 4; retry++) await runAndSettle(() => clock.advanceTime(30_000));
  expect(screen.getByText("Some changes couldn't sync")).toBeOnTheScreen();

  fakeApi.handlers.PUT = () => ({ status: 200 });
  await pressButton("Retry");
  expect(screen.queryByText("Some changes couldn't sync")).toBeNull();
});

it("names a change that the server rejected", async () => {
  await addItemWithHandler(() => createErrorResponse(404, "not_found"));
  expect(screen.getByText(/This affects “Night market”/)).toBeOnTheScreen();
});

it("reports a deletion that the server rejected", async () => {
  const { fakeApi } = await addItemWithHandler(() => ({ status: 200 }));
  fakeApi.handlers.DELETE = () => createErrorResponse(404, "not_found");
  await pressButton("Night market");
  await pressButton("Delete");
  expect(screen.getByText(/This affects a deleted plan/)).toBeOnTheScreen();
});

it.each([
  ["is running", respondNever, "Getting your trips…"],
  ["has failed", respondUnavailable, "Your trips aren't here yet"],
])(
  "does not show Plan your first trip while the first pull %s",
  async (_state, handler, expectedText) => {
    await renderBeforeFirstPull(handler);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText("Plan your first trip")).toBeNull();
  },
);

it("pulls on pull-to-refresh", async () => {
  const { clock, fakeApi } = await renderSignedInApp();
  const trips = [{ ...createTrip(), updatedAt: SYNCED_AT }];
  fakeApi.handlers["GET /sync"] = () => createSyncResponse(clock, { trips });
  await runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(screen.getByTestId("trip-row")).toHaveTextContent(/Northern Thailand/);
});
