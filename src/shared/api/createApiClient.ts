import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";

import { ApiError } from "./ApiError";
import type { ApiSchemas } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;
/** The server sets this on every response. A captive portal or a proxy's error page does not. */
const API_MARKER_HEADER = "daypack-api";

export type ApiRequest = Pick<AxiosRequestConfig, "params" | "data" | "signal" | "timeout"> & {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
};

export type ApiClient = {
  /** Resolves with the body of a 2xx response. Rejects with an `ApiError` in every other case. */
  sendRequest: <Body = void>(request: ApiRequest) => Promise<Body>;
};

export function createApiClient(
  httpClient: AxiosInstance,
  getToken: () => string | null,
): ApiClient {
  async function fetchResponse(request: ApiRequest): Promise<AxiosResponse<unknown>> {
    const token = getToken();
    try {
      return await httpClient.request({
        ...request,
        headers: token === null ? {} : { Authorization: `Bearer ${token}` },
        timeout: request.timeout ?? REQUEST_TIMEOUT_MS,
        validateStatus: null,
      });
    } catch (error) {
      throw new ApiError("unreachable", null, `${request.method} ${request.url} failed: ${error}`);
    }
  }

  return {
    async sendRequest<Body>(request: ApiRequest): Promise<Body> {
      const { status, headers, data } = await fetchResponse(request);
      if (!headers[API_MARKER_HEADER]) {
        const message = `response with status ${status} has no ${API_MARKER_HEADER} header`;
        throw new ApiError("unreachable", null, message);
      }
      if (status >= 400) {
        const { code, message, fields } = data as ApiSchemas["ErrorBody"];
        const retryAfterSeconds = Number(headers["retry-after"]) || null;
        throw new ApiError(code, status, message, fields, retryAfterSeconds);
      }
      return data as Body;
    },
  };
}
