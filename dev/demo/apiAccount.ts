// Creates data through the public API, for the demo account, the tests and the benchmarks.

import { create as createHttpClient } from "axios";

import { type ApiClient, createApiClient } from "@/shared/api/createApiClient";
import type { AuthResponse } from "@/shared/api/types";
import { type Entity, ENTITY_DEFINITIONS, type RecordTypes } from "@/shared/sync/entities";

const UPLOAD_WORKER_COUNT = 4;

export type Credentials = { email: string; password: string };
export type ApiAccount = Credentials & AuthResponse & { api: ApiClient };

export async function signUpAccount(
  apiUrl: string,
  credentials: Credentials,
  displayName = "Traveller",
): Promise<ApiAccount> {
  const httpClient = createHttpClient({ baseURL: apiUrl, proxy: false });
  const response = await createApiClient(httpClient, () => null).sendRequest<AuthResponse>({
    method: "POST",
    url: "/auth/signup",
    data: { ...credentials, displayName },
  });
  return { ...credentials, ...response, api: createApiClient(httpClient, () => response.token) };
}

export async function uploadRecords<Kind extends Entity>(
  { api }: ApiAccount,
  entity: Kind,
  records: readonly RecordTypes[Kind][],
): Promise<void> {
  // The workers share one iterator, so each record is sent once.
  const remainingRecords = records.values();
  async function runWorker(): Promise<void> {
    for (const record of remainingRecords) {
      const data = { ...record, updatedAt: new Date().toISOString() };
      await api.sendRequest({ method: "PUT", url: ENTITY_DEFINITIONS[entity].getUrl(data), data });
    }
  }
  await Promise.all(Array.from({ length: UPLOAD_WORKER_COUNT }, runWorker));
}
