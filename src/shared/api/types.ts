import type { components } from "./schema.generated";

export type ApiSchemas = components["schemas"];
export type AuthResponse = ApiSchemas["AuthResponse"];
export type Destination = ApiSchemas["Destination"];
export type Place = ApiSchemas["Place"];
export type ReportReason = ApiSchemas["ReportReason"];
export type Spot = ApiSchemas["Spot"];
export type SpotCategory = ApiSchemas["SpotCategory"];
export type User = ApiSchemas["User"];
