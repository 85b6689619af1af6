import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";

import { createPhoneServices } from "@/shared/device/createPhoneServices";

jest.mock("expo/fetch", () => ({}));
jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("react-native-maps", () => jest.requireActual("./mockReactNativeMaps"));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = "http://localhost:8080";
  Object.assign(globalThis, { __DEV__: true });
});

it("writes the token to the secure store under its released key", async () => {
  await createPhoneServices().tokenStorage.writeToken("token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token");
});

it("reads the token from the secure store", async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue("token");
  expect(await createPhoneServices().tokenStorage.readToken()).toBe("token");
});

it("opens SQLite under its released file name", async () => {
  await createPhoneServices().openSqlConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith("daypack.db");
});

it("rejects an http server address in a release build", () => {
  Object.assign(globalThis, { __DEV__: false });
  expect(createPhoneServices).toThrow("must start with https://");
});
