import type { Connectivity } from "@/shared/device/DeviceServices";

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState, controller);
    window.addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};
