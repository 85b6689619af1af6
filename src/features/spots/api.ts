import type { ApiClient } from "@/shared/api/createApiClient";
import type { ApiSchemas, ReportReason, Spot } from "@/shared/api/types";

import type { SpotQuery } from "./spotQuery";

export type SpotFields = Omit<ApiSchemas["SpotRequest"], "id">;

export function fetchSpots(
  api: ApiClient,
  { box, category, sort }: SpotQuery,
  signal: AbortSignal,
): Promise<Spot[]> {
  const bbox = [box.west, box.south, box.east, box.north].join(",");
  return api.sendRequest({
    method: "GET",
    url: "/spots",
    params: { bbox, category, sort },
    signal,
  });
}

export function fetchSpot(api: ApiClient, id: string, signal: AbortSignal): Promise<Spot> {
  return api.sendRequest({ method: "GET", url: `/spots/${id}`, signal });
}

export function fetchDuplicateSpots(
  api: ApiClient,
  { name, category, lat, lon }: SpotFields,
): Promise<Spot[]> {
  const params = { name, category, lat, lon };
  return api.sendRequest({ method: "GET", url: "/spots/duplicates", params });
}

/** A repeated `id` updates that spot, so a retry never creates a second one. */
export function createSpot(api: ApiClient, id: string, fields: SpotFields): Promise<Spot> {
  return api.sendRequest({ method: "POST", url: "/spots", data: { ...fields, id } });
}

export function updateSpot(api: ApiClient, id: string, fields: SpotFields): Promise<Spot> {
  return api.sendRequest({ method: "PUT", url: `/spots/${id}`, data: fields });
}

export function deleteSpot(api: ApiClient, id: string): Promise<void> {
  return api.sendRequest({ method: "DELETE", url: `/spots/${id}` });
}

export function upvoteSpot(api: ApiClient, id: string): Promise<Spot> {
  return api.sendRequest({ method: "POST", url: `/spots/${id}/vote` });
}

export function reportSpot(api: ApiClient, id: string, reason: ReportReason): Promise<void> {
  return api.sendRequest({ method: "POST", url: `/spots/${id}/report`, data: { reason } });
}
