import { screen } from "@testing-library/react-native";

import { ApiError } from "@/shared/api/ApiError";
import type { RequestIdToken } from "@/shared/device/DeviceServices";

import { createErrorResponse, type FakeApi } from "../../../dev/fakes/createFakeApi";
import { createTestDevice } from "../../support/createTestDevice";
import { enterText, pressButton, renderApp, runActionAndFlush } from "../../support/renderApp";

const returnIdToken = async () => ({ idToken: "id-token", nonce: "nonce" });

async function renderSignIn(
  handlers: FakeApi["handlers"],
  requestGoogleIdToken: RequestIdToken | null = returnIdToken,
) {
  const device = await createTestDevice();
  Object.assign(device.fakeApi.handlers, handlers);
  await renderApp(device, { requestGoogleIdToken });
  await runActionAndFlush();
}

it("returns without a message when Google sign-in is cancelled", async () => {
  await renderSignIn({}, async () => null);
  await pressButton("Continue with Google");
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("button", { name: "Continue with Google" })).toBeEnabled();
});

it("tells the owner of a password account to use the password", async () => {
  await renderSignIn({ "POST /auth/google": () => createErrorResponse(409, "email_taken") });
  await pressButton("Continue with Google");
  expect(screen.getByRole("alert")).toHaveTextContent(/Sign in with your password/);
});

it("shows No connection when Google is unreachable", async () => {
  await renderSignIn({}, () =>
    Promise.reject(new ApiError("unreachable", null, "discovery failed")),
  );
  await pressButton("Continue with Google");
  expect(screen.getByRole("alert")).toHaveTextContent("No connection");
});

it("offers Retry when the code exchange fails", async () => {
  await renderSignIn({}, () => Promise.reject(new Error("invalid_grant")));
  await pressButton("Continue with Google");
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("hides the Google button in a build without a client id", async () => {
  await renderSignIn({}, null);
  expect(screen.getByText("Forgot password?")).toBeOnTheScreen();
  expect(screen.queryByText("Continue with Google")).toBeNull();
});

it("hides the features that the server is not configured for", async () => {
  await renderSignIn({
    "GET /features": () => ({ status: 200, data: { googleSignIn: false, passwordReset: false } }),
  });
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  expect(screen.queryByText(/Continue with Google|Forgot password/)).toBeNull();
});

it("shows a wrong reset code beside its field and keeps the new password", async () => {
  await renderSignIn({
    "POST /auth/password-reset": () => ({ status: 202 }),
    "POST /auth/password-reset/confirm": () => createErrorResponse(422, "invalid_reset_code"),
  });
  await enterText("Email", "you@example.com");
  await pressButton("Forgot password?");
  await pressButton("Email me a code");
  await enterText("Code", "123 456");
  await enterText("New password", "a new password");
  await pressButton("Save and sign in");
  expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});
