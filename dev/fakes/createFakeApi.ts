import { type AxiosInstance, create as createHttpClient } from "axios";

import type { ApiSchemas, AuthResponse } from "@/shared/api/types";
import { ENTITY_DEFINITIONS } from "@/shared/sync/entities";

import type { FakeClock } from "./createFakeClock";
import type { FakeConnectivity } from "./createFakeConnectivity";

export type FakeRequest = {
  route: string;
  body: Record<string, unknown>;
  params: Record<string, unknown>;
};
export type FakeResponse = { status: number; data?: unknown; headers?: Record<string, string> };
type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export type FakeApi = {
  httpClient: AxiosInstance;
  requests: FakeRequest[];
  /** Keyed by method and path ("GET /sync"), or by method alone. A test replaces entries. */
  handlers: Record<string, RouteHandler>;
};

export function createErrorResponse(status: number, code: ApiSchemas["ErrorCode"]): FakeResponse {
  return { status, data: { code, message: code } };
}

export function createAuthResponse(email: string): AuthResponse {
  return {
    token: "fake-session-token",
    user: {
      id: email,
      email,
      displayName: "Traveller",
      defaultCurrency: "EUR",
      createdAt: "2027-01-01T00:00:00.000Z",
    },
  };
}

/** The sign-in stand-in: accepts any email and password pair that it has seen at sign-up. */
function createSignInHandlers(): Record<string, RouteHandler> {
  const passwordsByEmail = new Map<unknown, unknown>();
  return {
    "POST /auth/signup"({ body }) {
      if (passwordsByEmail.has(body.email)) return createErrorResponse(409, "email_taken");
      passwordsByEmail.set(body.email, body.password);
      return { status: 201, data: createAuthResponse(String(body.email)) };
    },
    "POST /auth/login": ({ body }) =>
      passwordsByEmail.get(body.email) === body.password
        ? { status: 200, data: createAuthResponse(String(body.email)) }
        : createErrorResponse(401, "invalid_credentials"),
    "POST /auth/logout": () => ({ status: 204 }),
  };
}

export function createSyncResponse(
  clock: FakeClock,
  overrides: Partial<Record<keyof ApiSchemas["SyncPage"], unknown>> = {},
): FakeResponse {
  const emptyLists = Object.values(ENTITY_DEFINITIONS).map(({ syncPageField }) => [
    syncPageField,
    [],
  ]);
  const serverTime = new Date(clock.getTime()).toISOString();
  return {
    status: 200,
    data: {
      ...Object.fromEntries(emptyLists),
      deletions: [],
      cursor: 1,
      hasMore: false,
      epoch: "epoch-1",
      serverTime,
      ...overrides,
    },
  };
}

/** An API for Jest. By default it acknowledges every write and has nothing to pull. */
export function createFakeApi(clock: FakeClock, connectivity: FakeConnectivity): FakeApi {
  const requests: FakeRequest[] = [];
  const handlers: FakeApi["handlers"] = {
    ...createSignInHandlers(),
    "GET /sync": () => createSyncResponse(clock),
    PUT: ({ body }) => ({ status: 200, data: body }),
    DELETE: () => ({ status: 204 }),
  };
  const httpClient = createHttpClient({
    async adapter(config) {
      if (!connectivity.isOnline) throw new Error("the fake network is offline");
      const method = config.method!.toUpperCase();
      const request = {
        route: `${method} ${config.url}`,
        body: JSON.parse(config.data ?? "{}"),
        params: config.params ?? {},
      };
      requests.push(request);
      const handler = handlers[request.route] ?? handlers[method];
      const response = handler ? await handler(request) : createErrorResponse(404, "not_found");
      return { config, statusText: "", data: "", headers: { "daypack-api": "1" }, ...response };
    },
  });
  return { httpClient, requests, handlers };
}
