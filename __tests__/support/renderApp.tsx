import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { Role } from "react-native";

import { App } from "@/App";
import type { DeviceServices } from "@/shared/device/DeviceServices";
import { TAB_ROLE } from "@/shared/ui/tabRole";

import { createTestDevice, type TestDevice } from "./createTestDevice";
import { type StoredRecords, storeSignedInAccount } from "./storeSignedInAccount";
import { createSyncResponse } from "../../dev/fakes/createFakeApi";
import { FakeMapView } from "../../dev/fakes/FakeMapView";
import { FakeTimePicker } from "../../dev/fakes/FakeTimePicker";

/** Runs `action`, then waits for the database and fake API work that it starts. */
export async function runActionAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    action();
    await new Promise(setImmediate);
  });
}

/** Starts the whole app on `device`. */
export async function renderApp(device: TestDevice, overrides: Partial<DeviceServices> = {}) {
  const services: DeviceServices = {
    ...device,
    httpClient: device.fakeApi.httpClient,
    fetchStream: device.eventStream.fetchStream,
    openSqlConnection: async () => device.sqlConnection,
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
  render(<App services={services} />);
  await runActionAndFlush();
  return device;
}

export async function renderSignedInApp(records: StoredRecords = {}, time?: string) {
  const device = await createTestDevice(time);
  await storeSignedInAccount(device, records);
  return renderApp(device);
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

export async function pressControl(role: Role, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await runActionAndFlush(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function openTab(name: string) {
  return pressControl(TAB_ROLE, new RegExp(`^${name}$`));
}

export function runAccessibilityAction(element: typeof screen.root, actionName: string) {
  return runActionAndFlush(() =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runActionAndFlush(() => fireEvent.changeText(input, text));
}

export async function chooseCurrency(code: string) {
  await pressButton(/^Currency:/);
  await enterText("Search currencies", code);
  await pressButton(code);
}

export async function openFirstTrip() {
  const [tripRow] = await screen.findAllByTestId("trip-row");
  await runActionAndFlush(() => fireEvent.press(tripRow!));
}

/** Delivers `page` as if another device had made its changes. */
export async function receiveRemoteChanges(
  { clock, connectivity, fakeApi }: TestDevice,
  page: Parameters<typeof createSyncResponse>[1],
) {
  fakeApi.handlers["GET /sync"] = () => createSyncResponse(clock, page);
  await runActionAndFlush(() => connectivity.setOnline(true));
  fakeApi.handlers["GET /sync"] = () => createSyncResponse(clock);
}

/** Returns the body of each PUT request that the app has sent. */
export function listSentRecords({ fakeApi }: TestDevice) {
  return fakeApi.requests.filter(({ route }) => route.startsWith("PUT")).map(({ body }) => body);
}
