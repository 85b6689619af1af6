import { screen } from "@testing-library/react-native";

import {
  createExpense,
  createItineraryItem,
  createPackingItem,
  createTrip,
} from "../../../dev/demo/factories";
import {
  createErrorResponse,
  createSyncResponse,
  type FakeResponse,
} from "../../../dev/fakes/createFakeApi";
import type { TestDevice } from "../../support/createTestDevice";
import {
  enterText,
  listSentRecords,
  openFirstTrip,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  runActionAndFlush,
} from "../../support/renderApp";
import { SIGNED_IN_EMAIL } from "../../support/storeSignedInAccount";

async function renderOfflineWithTwoChanges() {
  const device = await renderSignedInApp({ trip: [createTrip()] });
  await runActionAndFlush(() => device.connectivity.setOnline(false));
  await openFirstTrip();
  for (const title of ["A", "B"]) {
    await pressButton("Add plan");
    await enterText("Title", title);
    await pressButton("Save");
  }
  await restartApp(device);
  return device;
}

async function signOut() {
  await openTab("Settings");
  await pressButton("Sign out");
}

async function signIn({ fakeApi }: TestDevice, email: string) {
  const password = "correct horse battery";
  await fakeApi.httpClient.post("/auth/signup", { email, password });
  await enterText("Email", email);
  await enterText("Password", password);
  await pressButton(/^Sign in$/);
}

describe("sign-out", () => {
  it("revokes and removes the token", async () => {
    const { fakeApi, tokenStorage } = await renderSignedInApp();
    await signOut();
    expect(fakeApi.requests.map(({ route }) => route)).toContain("POST /auth/logout");
    expect(await tokenStorage.readToken()).toBeNull();
  });

  it("sends pending changes before it revokes the token", async () => {
    const { connectivity, fakeApi } = await renderOfflineWithTwoChanges();
    fakeApi.handlers.PUT = () => createErrorResponse(503, "database_unavailable");
    await runActionAndFlush(() => connectivity.setOnline(true));
    fakeApi.handlers.PUT = () => ({ status: 200 });
    fakeApi.requests.length = 0;

    await signOut();

    const writeRequests = fakeApi.requests.filter(({ route }) => !route.startsWith("GET"));
    expect(writeRequests).toMatchObject([
      { body: { title: "A" } },
      { body: { title: "B" } },
      { route: "POST /auth/logout" },
    ]);
  });

  it("asks first, with the count, when changes are pending", async () => {
    await renderOfflineWithTwoChanges();
    await signOut();
    expect(screen.getByText(/You'll lose 2 changes/)).toBeOnTheScreen();
  });

  it("clears the trips and the queue once confirmed", async () => {
    const { sqlConnection } = await renderOfflineWithTwoChanges();
    await signOut();
    await pressButton("Sign out anyway");
    expect(
      await sqlConnection.runStatement(
        "SELECT id FROM trips UNION SELECT id FROM pending_changes",
        [],
      ),
    ).toEqual([]);
  });

  it.each(["itinerary_items", "packing_items", "expenses"])("clears %s", async (tableName) => {
    const { sqlConnection } = await renderSignedInApp({
      itineraryItem: [createItineraryItem()],
      packingItem: [createPackingItem()],
      expense: [createExpense()],
    });
    await signOut();
    expect(await sqlConnection.runStatement(`SELECT id FROM ${tableName}`, [])).toEqual([]);
  });

  it("ignores a pull that was in flight", async () => {
    const device = await renderSignedInApp({ trip: [createTrip()] });
    const { clock, connectivity, fakeApi } = device;
    let resolvePull: (response: FakeResponse) => void;
    fakeApi.handlers["GET /sync"] = () => new Promise((resolve) => (resolvePull = resolve));
    await runActionAndFlush(() => connectivity.setOnline(true));
    fakeApi.handlers["GET /sync"] = () => createSyncResponse(clock);

    await signOut();
    const trips = [{ ...createTrip(), updatedAt: "2027-01-02T00:00:00.000Z" }];
    await runActionAndFlush(() => resolvePull(createSyncResponse(clock, { trips })));
    expect(await device.sqlConnection.runStatement("SELECT id FROM trips", [])).toEqual([]);

    await signIn(device, "other@example.com");
    expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
  });
});

describe("a 401 after an offline start with two pending changes", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderOfflineWithTwoChanges();
    const { connectivity, fakeApi } = device;
    fakeApi.handlers.PUT = () => createErrorResponse(401, "invalid_session");
    await runActionAndFlush(() => connectivity.setOnline(true));
    fakeApi.handlers.PUT = () => ({ status: 200 });
    fakeApi.requests.length = 0;
  });

  it("leaves trips editable", async () => {
    await openFirstTrip();
    await pressButton(/^A$/);
    await pressButton("Delete");
    expect(screen.getByText("Deleted “A”")).toBeOnTheScreen();
  });

  it("replays both changes after signing in to the same account", async () => {
    await pressButton("Sign in");
    await signIn(device, SIGNED_IN_EMAIL);
    await screen.findByText("Synced");
    expect(listSentRecords(device)).toMatchObject([{ title: "A" }, { title: "B" }]);
  });

  it("asks before switching account", async () => {
    await pressButton("Sign in");
    await signIn(device, "other@example.com");
    expect(screen.getByText(/You'll lose 2 changes/)).toBeOnTheScreen();
  });

  it("sends none of the changes after switching account", async () => {
    await pressButton("Sign in");
    await signIn(device, "other@example.com");
    await pressButton("Switch anyway");
    await screen.findByText("Plan your first trip");
    expect(listSentRecords(device)).toEqual([]);
  });
});
