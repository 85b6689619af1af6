import type { ApiSchemas } from "./types";

export type ApiErrorCode = ApiSchemas["ErrorCode"] | "unreachable";

export class ApiError extends Error {
  override readonly name = "ApiError";

  /** `status` is null when `code` is "unreachable": no response came from the expected server. */
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null,
    message: string,
    readonly fields: Record<string, string> = {},
    /** From the response's `Retry-After` header. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for a network failure, a timeout and a 5xx response. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
