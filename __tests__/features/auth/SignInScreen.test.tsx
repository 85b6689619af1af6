import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "../../../dev/fakes/createFakeApi";
import { createTestDevice } from "../../support/createTestDevice";
import {
  enterText,
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
} from "../../support/renderApp";

const CREDENTIALS = { email: "you@example.com", password: "correct horse battery" };

async function renderWithExistingAccount() {
  const device = await createTestDevice();
  await device.fakeApi.httpClient.post("/auth/signup", CREDENTIALS);
  return renderApp(device);
}

async function enterCredentials({ email, password } = CREDENTIALS) {
  await enterText("Email", email);
  await enterText("Password", password);
}

async function signUp(displayName: string) {
  await enterCredentials();
  await pressButton("Create an account");
  await enterText("Display name", displayName);
  await pressButton("Create account");
}

it("opens the Dashboard after sign-in with spaces around the email", async () => {
  await renderWithExistingAccount();
  await enterCredentials({ ...CREDENTIALS, email: " you@example.com " });
  await pressButton("Sign in");
  expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
});

it("shows the wrong-credentials message for a 401", async () => {
  await renderWithExistingAccount();
  await enterCredentials({ ...CREDENTIALS, password: "wrong" });
  await pressButton("Sign in");
  expect(screen.getByRole("alert")).toHaveTextContent("Email or password is wrong.");
});

it.each([
  ["a 5xx", createErrorResponse(503, "database_unavailable")],
  ["a captive portal", { status: 200, data: "<html>", headers: {} }],
])("shows No connection for %s", async (_name, response) => {
  const { fakeApi } = await renderWithExistingAccount();
  fakeApi.handlers["POST /auth/login"] = () => response;
  await enterCredentials();
  await pressButton("Sign in");
  expect(screen.getByRole("alert")).toHaveTextContent("No connection");
});

it("signs in on Retry once the device is online", async () => {
  const { connectivity } = await renderWithExistingAccount();
  connectivity.setOnline(false);
  await enterCredentials();
  await pressButton("Sign in");
  connectivity.setOnline(true);
  await pressButton("Retry");
  expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
});

it("signs up with the device's currency", async () => {
  const { fakeApi } = await renderApp(await createTestDevice());
  await signUp("Traveller");
  const request = fakeApi.requests.find(({ route }) => route === "POST /auth/signup");
  expect(request?.body).toEqual({
    ...CREDENTIALS,
    displayName: "Traveller",
    defaultCurrency: "GBP",
  });
});

it.each(["x", "x".repeat(31)])("rejects the display name %s", async (displayName) => {
  await renderApp(await createTestDevice());
  await signUp(displayName);
  expect(screen.getByRole("alert")).toHaveTextContent(/characters/);
});

it("says when the email already has an account", async () => {
  await renderWithExistingAccount();
  await signUp("Traveller");
  expect(screen.getByRole("alert")).toHaveTextContent(/already an account/);
});

it("stays signed in after an offline restart", async () => {
  const device = await renderApp(await createTestDevice());
  await signUp("Traveller");
  device.connectivity.isOnline = false;
  await restartApp(device);
  expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
});

it("discards a keychain token that has no local user", async () => {
  const device = await createTestDevice();
  await device.tokenStorage.writeToken("token-of-a-previous-installation");
  await renderApp(device);
  expect(await device.tokenStorage.readToken()).toBeNull();
});

it("opens the local data when the token cannot be read", async () => {
  const device = await renderSignedInApp();
  device.tokenStorage.readToken = () => Promise.reject(new Error("decryption failed"));
  await restartApp(device);
  expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
});

it("gives the sign-in request a timeout of 10 s", async () => {
  const { fakeApi } = await renderWithExistingAccount();
  const sendRequest = jest.spyOn(fakeApi.httpClient, "request");
  await enterCredentials();
  await pressButton("Sign in");
  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ url: "/auth/login", timeout: 10_000 }),
  );
});
