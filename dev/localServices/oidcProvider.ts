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

const DEFAULT_EMAIL = "google-traveller@example.com";

/** Resolves to the issuer URL. The `login_hint` authorization parameter selects the account. */
export async function startOidcProvider(port: number): Promise<string> {
  const issuerUrl = `http://127.0.0.1:${port}`;
  const server = new OAuth2Server();
  server.issuer.url = issuerUrl;
  await server.issuer.keys.generate("RS256");

  const loginHintsByCode = new Map<string, string>();
  server.service.on(
    Events.BeforeAuthorizeRedirect,
    (redirect: MutableRedirectUri, request: IncomingMessage) => {
      const code = redirect.url.searchParams.get("code");
      const loginHint = new URL(request.url ?? "", issuerUrl).searchParams.get("login_hint");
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
  return issuerUrl;
}
