import { ApiError, type ApiErrorCode, isConnectionError } from "./ApiError";

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_credentials: "Email or password is wrong.",
  email_taken: "There's already an account with this email. Sign in instead.",
  feature_disabled: "This isn't available at the moment.",
  invalid_id_token: "Google couldn't confirm your account. Please try again.",
  rate_limited: "Too many tries. Wait a few minutes, then try again.",
  invalid_session: "Sign in again to do this.",
  invalid_value: "Something you typed wasn't accepted. Check it and try again.",
};

/** Returns the text that the traveller sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return "No connection";
  const message = error instanceof ApiError ? MESSAGES[error.code] : undefined;
  return message ?? "Something went wrong. Please try again.";
}
