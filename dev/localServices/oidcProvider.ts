// A local OpenID Connect provider in place of Google. It approves every authorization request.

import { createHash } from "node:crypto";
import type { IncomingMessage } from "node:http";

import {
  Events,
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Server,
  type TokenRequestIncomingMessage,
} from "oauth2-mock-server";

import { LOCAL_GOOGLE_CLIENT_ID } from "../scripts/testAddresses";

const DEFAULT_EMAIL = "google-traveller@example.com";

/** Resolves to the issuer URL. The `login_hint` authorization parameter selects the account. */
export async function startOidcProvider(port: number): Promise<string> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");

  const loginHintsByCode = new Map<string, string>();
  server.service.on(
    Events.BeforeAuthorizeRedirect,
    (redirect: MutableRedirectUri, request: IncomingMessage) => {
      const code = redirect.url.searchParams.get("code");
      const loginHint = new URL(request.url ?? "", server.issuer.url).searchParams.get(
        "login_hint",
      );
      if (code && loginHint) loginHintsByCode.set(code, loginHint);
    },
  );
  server.service.on(
    Events.BeforeTokenSigning,
    (token: MutableToken, request: TokenRequestIncomingMessage) => {
      const email = loginHintsByCode.get(request.body.code ?? "") ?? DEFAULT_EMAIL;
      Object.assign(token.payload, {
        sub: createHash("sha256").update(email).digest("hex"),
        email,
        email_verified: true,
        name: "Google Traveller",
      });
    },
  );

  await server.start(port, "127.0.0.1");
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  return server.issuer.url;
}

/** Runs the authorization code flow without a browser, for the default account. */
export async function requestIdToken(issuerUrl: string, nonce: string): Promise<string> {
  const query = new URLSearchParams({ response_type: "code", redirect_uri: issuerUrl, nonce });
  const redirect = await fetch(`${issuerUrl}/authorize?${query}`, { redirect: "manual" });
  const code = new URL(redirect.headers.get("location")!).searchParams.get("code")!;
  const response = await fetch(`${issuerUrl}/token`, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "authorization_code",
      client_id: LOCAL_GOOGLE_CLIENT_ID,
      code,
    }),
  });
  return (await response.json()).id_token;
}
