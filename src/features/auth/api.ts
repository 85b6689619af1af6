import type { ApiClient } from "@/shared/api/createApiClient";
import type { ApiSchemas, AuthResponse } from "@/shared/api/types";

export function requestSignUp(
  api: ApiClient,
  data: ApiSchemas["SignUpRequest"],
): Promise<AuthResponse> {
  return api.sendRequest({ method: "POST", url: "/auth/signup", data });
}

export function requestLogin(
  api: ApiClient,
  data: ApiSchemas["LoginRequest"],
): Promise<AuthResponse> {
  return api.sendRequest({ method: "POST", url: "/auth/login", data });
}

export function requestLogout(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: "POST", url: "/auth/logout" });
}
