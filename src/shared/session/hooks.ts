import { useStore } from "zustand";

import type { User } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";

export function useCurrentUser(): User | null {
  return useStore(useRuntime().session.store, (state) => state.user);
}
