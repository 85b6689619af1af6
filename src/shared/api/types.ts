import type { components } from "./schema.generated";

export type ApiSchemas = components["schemas"];
export type AuthResponse = ApiSchemas["AuthResponse"];
export type Destination = ApiSchemas["Destination"];
export type Place = ApiSchemas["Place"];
export type User = ApiSchemas["User"];
