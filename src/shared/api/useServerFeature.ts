import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/shared/RuntimeContext";

import type { ApiSchemas } from "./types";

type Features = ApiSchemas["Features"];

/** False once the server has said that it is not configured for `name`. */
export function useServerFeature(name: keyof Features): boolean {
  const { api } = useRuntime();
  const { data } = useQuery({
    queryKey: ["features"],
    queryFn: () => api.sendRequest<Features>({ method: "GET", url: "/features" }),
    staleTime: Infinity,
  });
  return data?.[name] ?? true;
}
