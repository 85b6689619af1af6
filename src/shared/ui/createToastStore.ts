import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/shared/device/DeviceServices";

const TOAST_DURATION_MS = 8000;

export type ToastContent = { message: string; onUndo?: () => void };

type ToastState = {
  toast: ToastContent | null;
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(clock: Clock): ToastStore {
  let cancelTimeout: (() => void) | undefined;
  return createStore<ToastState>((setState, getState) => ({
    toast: null,
    showToast(toast) {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleCallback(getState().hideToast, TOAST_DURATION_MS);
      setState({ toast });
    },
    hideToast: () => setState({ toast: null }),
  }));
}
