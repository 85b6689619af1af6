import { useRuntime } from "@/shared/RuntimeContext";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";

export function useSyncRefreshControl(): ReturnType<typeof useRefreshControl> {
  return useRefreshControl(useRuntime().syncEngine.requestSync);
}
