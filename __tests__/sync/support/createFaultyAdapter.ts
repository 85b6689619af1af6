import { type AxiosAdapter, getAdapter, type InternalAxiosRequestConfig } from "axios";

import type { Random } from "./createRandom";

export const sendHttpRequest = getAdapter("http");

/** An HTTP adapter that applies one random network fault to each request. */
export function createFaultyAdapter(random: Random): AxiosAdapter {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const faults: Record<string, AxiosAdapter> = {
    async loseResponse(config) {
      await sendHttpRequest(config);
      throw new Error("the response was lost");
    },
    async delayRequest(config) {
      delayedRequests.push({ ...config, signal: undefined });
      throw new Error("the request timed out");
    },
    async deliverDelayedRequests(config) {
      for (const request of delayedRequests) await sendHttpRequest(request);
      return sendHttpRequest(config);
    },
    async duplicateRequest(config) {
      await sendHttpRequest(config);
      return sendHttpRequest(config);
    },
    async expireSession(config) {
      config.headers.Authorization = "Bearer expired";
      return sendHttpRequest(config);
    },
    async returnServerError(config) {
      return {
        config,
        status: 503,
        statusText: "",
        headers: { "daypack-api": "1" },
        data: { code: "database_unavailable" },
      };
    },
    async returnWifiSignInPage(config) {
      return {
        config,
        status: 200,
        statusText: "",
        headers: {},
        data: "<html>Sign in to Wi-Fi</html>",
      };
    },
  };
  return (config) => random.pickElement(Object.values(faults))(config);
}
