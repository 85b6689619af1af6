import type { Clock } from "@/shared/device/DeviceServices";

export type FakeClock = Clock & {
  /** Moves the clock and runs the callbacks that are then due. */
  advanceTime: (durationMs: number) => void;
};

export function createFakeClock(startTime: string | number): FakeClock {
  let timeMs = new Date(startTime).getTime();
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();
  return {
    getTime: () => timeMs,
    scheduleCallback(callback, delayMs) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueTimeMs <= timeMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
