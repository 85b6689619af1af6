import { screen } from "@testing-library/react-native";

import { createTrip } from "../../../dev/demo/factories";
import { createAuthResponse, type FakeApi } from "../../../dev/fakes/createFakeApi";
import {
  enterText,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  runActionAndFlush,
} from "../../support/renderApp";
import { SIGNED_IN_EMAIL } from "../../support/storeSignedInAccount";

const { user } = createAuthResponse(SIGNED_IN_EMAIL);

async function openSettings(handlers: FakeApi["handlers"] = {}) {
  const device = await renderSignedInApp({ trip: [createTrip()] });
  device.fakeApi.handlers["PATCH /me"] = ({ body }) => ({
    status: 200,
    data: { ...user, ...body },
  });
  Object.assign(device.fakeApi.handlers, handlers);
  await openTab("Settings");
  return device;
}

async function saveDisplayName(displayName: string) {
  await pressButton("Display name");
  await enterText("Display name", displayName);
  await pressButton("Save");
}

async function confirmDeletion(text: string) {
  await pressButton("Delete my account and data");
  await enterText("Type DELETE to confirm", text);
  await pressButton("Delete everything");
}

it("keeps a new display name after a restart", async () => {
  const device = await openSettings();
  await saveDisplayName(" Slow boat ");
  await restartApp(device);
  await openTab("Settings");
  expect(screen.getByRole("button", { name: "Display name, Slow boat" })).toBeOnTheScreen();
});

it("says that saving the display name needs a connection", async () => {
  const { connectivity } = await openSettings();
  await runActionAndFlush(() => connectivity.setOnline(false));
  await saveDisplayName("Slow boat");
  expect(screen.getByRole("alert")).toHaveTextContent("No connection");
});

it("shows a profile change from another device", async () => {
  await openSettings({
    "GET /me": () => ({ status: 200, data: { ...user, displayName: "Slow boat" } }),
  });
  expect(await screen.findByRole("button", { name: "Display name, Slow boat" })).toBeOnTheScreen();
});

it("uses the default currency for a new trip", async () => {
  await openSettings();
  await pressButton("Default currency");
  await enterText("Search currencies", "nzd");
  await pressButton("NZD");
  await openTab("Trips");
  await pressButton("New trip");
  expect(screen.getByRole("button", { name: "Currency: NZD" })).toBeOnTheScreen();
});

it("explains the offline sync status", async () => {
  const { connectivity } = await openSettings();
  await runActionAndFlush(() => connectivity.setOnline(false));
  await pressButton("Sync, Offline");
  expect(screen.getByText(/will sync when there's a connection/)).toBeOnTheScreen();
});

it("credits the place data on the privacy page", async () => {
  await openSettings();
  await pressButton("Privacy and credits");
  expect(screen.getByText("Wikivoyage contributors")).toBeOnTheScreen();
});

describe("Download my data", () => {
  async function downloadWithFinalStatus(status: string) {
    const device = await openSettings({
      "POST /me/exports": () => ({ status: 202, data: { id: "1", status: "pending" } }),
      "GET /me/exports/1": () => ({ status: 200, data: { id: "1", status } }),
      "GET /me/exports/1/file": () => ({ status: 200, data: { trips: [] } }),
    });
    await pressButton("Download my data");
    await pressButton("Download");
    return device;
  }

  it("shares the file once it is ready", async () => {
    const { fileSharing } = await downloadWithFinalStatus("ready");
    await screen.findByText("Your file is ready.");
    expect(fileSharing.shareJsonFile).toHaveBeenCalledWith(
      "daypack-2027-01-09.json",
      expect.stringContaining('"trips"'),
    );
  });

  it("reports a failed export", async () => {
    await downloadWithFinalStatus("failed");
    expect(await screen.findByRole("alert")).toHaveTextContent(/Something went wrong/);
  });

  it("is hidden when the server has no object store", async () => {
    await openSettings({ "GET /features": () => ({ status: 200, data: { dataExport: false } }) });
    await runActionAndFlush();
    expect(screen.queryByText("Download my data")).toBeNull();
  });
});

describe("Delete my account and data", () => {
  it("is disabled until DELETE is typed", async () => {
    await openSettings();
    await confirmDeletion("DELET");
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  it("clears the device", async () => {
    const { sqlConnection, tokenStorage, fileSharing } = await openSettings();
    await confirmDeletion("DELETE");
    expect(
      await sqlConnection.runStatement("SELECT id FROM trips UNION SELECT user FROM account", []),
    ).toEqual([]);
    expect(await tokenStorage.readToken()).toBeNull();
    expect(fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  it("keeps the account when the device is offline", async () => {
    const { connectivity, tokenStorage } = await openSettings();
    await runActionAndFlush(() => connectivity.setOnline(false));
    await confirmDeletion("DELETE");
    expect(screen.getByRole("alert")).toHaveTextContent("No connection");
    expect(await tokenStorage.readToken()).not.toBeNull();
  });
});
