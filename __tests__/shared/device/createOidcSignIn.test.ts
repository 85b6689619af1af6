import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from "expo-auth-session";

import { createOidcSignIn } from "@/shared/device/createOidcSignIn";

jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(),
  Prompt: {},
  fetchDiscoveryAsync: jest.fn(async () => ({})),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}));

function signInWithPromptResult(result: object) {
  jest
    .mocked(AuthRequest)
    .mockImplementation(
      () =>
        ({ codeVerifier: "verifier", promptAsync: async () => result }) as unknown as AuthRequest,
    );
  return createOidcSignIn({
    issuerUrl: "https://issuer.example",
    clientId: "client",
    redirectUri: "app:/redirect",
  })("");
}

it("returns the ID token with the nonce that it sent", async () => {
  const credentials = await signInWithPromptResult({ type: "success", params: { code: "code" } });
  expect(credentials).toEqual({
    idToken: "id-token",
    nonce: jest.mocked(AuthRequest).mock.lastCall![0].extraParams!.nonce,
  });
});

it.each([
  { type: "cancel" },
  { type: "dismiss" },
  { type: "error", params: { error: "access_denied" } },
])("returns null for the prompt result %j", async (result) => {
  expect(await signInWithPromptResult(result)).toBeNull();
});

it("rejects when the code exchange fails", async () => {
  jest.mocked(exchangeCodeAsync).mockRejectedValueOnce(new Error("invalid_grant"));
  await expect(
    signInWithPromptResult({ type: "success", params: { code: "code" } }),
  ).rejects.toThrow("invalid_grant");
});

it("rejects as unreachable when discovery fails", async () => {
  jest.mocked(fetchDiscoveryAsync).mockRejectedValueOnce(new Error("Network request failed"));
  await expect(signInWithPromptResult({})).rejects.toMatchObject({ code: "unreachable" });
});
