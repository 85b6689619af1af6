import type { ApiClient } from "@/shared/api/createApiClient";
import type { ApiSchemas, User } from "@/shared/api/types";

const EXPORT_POLL_INTERVAL_MS = 500;
const EXPORT_DOWNLOAD_TIMEOUT_MS = 120_000;

export type ProfileFields = Partial<Pick<User, "displayName" | "defaultCurrency">>;

export function fetchCurrentUser(api: ApiClient, signal: AbortSignal): Promise<User> {
  return api.sendRequest({ method: "GET", url: "/me", signal });
}

export function updateProfile(api: ApiClient, data: ProfileFields): Promise<User> {
  return api.sendRequest({ method: "PATCH", url: "/me", data });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: "DELETE", url: "/me" });
}

/** Starts an export, waits for the server to write it, and returns its content. */
export async function downloadExport(api: ApiClient, signal: AbortSignal): Promise<unknown> {
  let job = await api.sendRequest<ApiSchemas["Export"]>({
    method: "POST",
    url: "/me/exports",
    signal,
  });
  const url = `/me/exports/${job.id}`;
  while (job.status === "pending") {
    await new Promise((resolve) => setTimeout(resolve, EXPORT_POLL_INTERVAL_MS));
    job = await api.sendRequest({ method: "GET", url, signal });
  }
  if (job.status === "failed") throw new Error(`export ${job.id} has status "failed"`);
  return api.sendRequest({
    method: "GET",
    url: `${url}/file`,
    signal,
    timeout: EXPORT_DOWNLOAD_TIMEOUT_MS,
  });
}
