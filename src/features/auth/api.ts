import type { ApiClient } from "@/shared/api/createApiClient";
import type { ApiSchemas, AuthResponse } from "@/shared/api/types";
import { getCurrencyOrDefault } from "@/shared/utils/currencies";
import { DEVICE_LOCALE } from "@/shared/utils/locale";

const NEW_ACCOUNT_DEFAULTS = { defaultCurrency: getCurrencyOrDefault(DEVICE_LOCALE.currencyCode) };

export function requestSignUp(
  api: ApiClient,
  data: ApiSchemas["SignUpRequest"],
): Promise<AuthResponse> {
  return api.sendRequest({
    method: "POST",
    url: "/auth/signup",
    data: { ...NEW_ACCOUNT_DEFAULTS, ...data },
  });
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

export function requestGoogleSignIn(
  api: ApiClient,
  data: { idToken: string; nonce: string },
): Promise<AuthResponse> {
  return api.sendRequest({
    method: "POST",
    url: "/auth/google",
    data: { ...NEW_ACCOUNT_DEFAULTS, ...data },
  });
}

export function requestResetCode(api: ApiClient, email: string): Promise<void> {
  return api.sendRequest({ method: "POST", url: "/auth/password-reset", data: { email } });
}

export function requestPasswordChange(
  api: ApiClient,
  data: { email: string; code: string; password: string },
): Promise<AuthResponse> {
  return api.sendRequest({ method: "POST", url: "/auth/password-reset/confirm", data });
}
