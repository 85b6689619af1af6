import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createTrip } from "../../../dev/demo/factories";
import {
  createErrorResponse,
  createSyncResponse,
  type FakeApi,
} from "../../../dev/fakes/createFakeApi";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";
import {
  enterText,
  openFirstTrip,
  pressButton,
  renderApp,
  renderSignedInApp,
  runActionAndFlush,
} from "../../support/renderApp";
import { storeSignedInAccount, SYNCED_AT } from "../../support/storeSignedInAccount";

type Handler = FakeApi["handlers"][string];

const createPendingResponse = () => new Promise<never>(() => {});
const createUnavailableResponse = () => createErrorResponse(503, "database_unavailable");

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
  await addItemWithHandler(createPendingResponse);
  await pressButton("Back");
  expect(screen.getByText("Syncing")).toBeOnTheScreen();
});

it("shows Offline with the number of pending changes", async () => {
  await addItemWithHandler(createUnavailableResponse);
  await pressButton("Back");
  expect(screen.getByText("Offline · 1 waiting")).toBeOnTheScreen();
});

describe("after 5 failed attempts", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await addItemWithHandler(createUnavailableResponse);
    for (let retry = 0; retry < 4; retry++) {
      await runActionAndFlush(() => device.clock.advanceTime(30_000));
    }
  });

  it("shows a banner", () => {
    expect(screen.getByText("Some changes couldn't sync")).toBeOnTheScreen();
  });

  it("hides the banner when Retry succeeds", async () => {
    device.fakeApi.handlers.PUT = () => ({ status: 200 });
    await pressButton("Retry");
    expect(screen.queryByText("Some changes couldn't sync")).toBeNull();
  });
});

it("names a change that the server rejected", async () => {
  await addItemWithHandler(() => createErrorResponse(404, "not_found"));
  expect(screen.getByText(/Affected: “Night market”/)).toBeOnTheScreen();
});

it("reports a deletion that the server rejected", async () => {
  const { fakeApi } = await addItemWithHandler(() => ({ status: 200 }));
  fakeApi.handlers.DELETE = () => createErrorResponse(404, "not_found");
  await pressButton("Night market");
  await pressButton("Delete");
  expect(screen.getByText(/Affected: 1 deletion/)).toBeOnTheScreen();
});

it.each([
  ["is running", createPendingResponse, "Getting your trips…"],
  ["has failed", createUnavailableResponse, "Your trips aren't here yet"],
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
  await runActionAndFlush(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(screen.getByTestId("trip-row")).toHaveTextContent(/Northern Thailand/);
});
