/** The Playwright tests use consecutive loopback ports, starting at this one. */
export const TEST_API_PORT = 8090;
export const TEST_PREVIEW_PORT = TEST_API_PORT + 1;
export const TEST_OIDC_PORT = TEST_API_PORT + 2;

export const TEST_API_URL = `http://127.0.0.1:${TEST_API_PORT}`;
export const TEST_PREVIEW_URL = `http://127.0.0.1:${TEST_PREVIEW_PORT}`;
export const TEST_OIDC_ISSUER_URL = `http://127.0.0.1:${TEST_OIDC_PORT}`;

/** The browser preview's client id at the local OpenID Connect provider. */
export const LOCAL_GOOGLE_CLIENT_ID = "daypack-local";
