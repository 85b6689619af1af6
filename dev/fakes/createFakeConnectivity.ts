import type { Connectivity } from "@/shared/device/DeviceServices";

export type FakeConnectivity = Connectivity & {
  isOnline: boolean;
  setOnline: (isOnline: boolean) => void;
};

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(this.isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline) {
      this.isOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
