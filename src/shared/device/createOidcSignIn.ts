import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";

import { ApiError } from "@/shared/api/ApiError";

import type { RequestIdToken } from "./DeviceServices";

type Options = { issuerUrl: string; clientId: string; redirectUri: string };

/** The OpenID Connect authorization code flow with PKCE, in the system browser. */
export function createOidcSignIn({ issuerUrl, clientId, redirectUri }: Options): RequestIdToken {
  return async (emailHint) => {
    const discovery = await fetchDiscoveryAsync(issuerUrl).catch((error: unknown) => {
      throw new ApiError("unreachable", null, `discovery at ${issuerUrl} failed: ${error}`);
    });
    const nonce = randomUUID();
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ["openid", "email", "profile"],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce, ...(emailHint !== "" && { login_hint: emailHint }) },
    });

    const result = await request.promptAsync(discovery);
    // "access_denied" means that the user declined on the consent page.
    if (result.type === "error" && result.params.error !== "access_denied") {
      throw new Error(`authorization failed with code ${result.error?.code}`);
    }
    if (result.type !== "success") return null;

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code!,
        extraParams: { code_verifier: request.codeVerifier! },
      },
      discovery,
    );
    if (!idToken) throw new Error("the token response has no id_token");
    return { idToken, nonce };
  };
}
