import type { Clock } from "./DeviceServices";

export const systemClock: Clock = {
  getTime: () => Date.now(),
  scheduleCallback(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
