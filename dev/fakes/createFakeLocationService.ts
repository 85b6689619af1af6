import type { LocationResult, LocationService } from "@/shared/device/DeviceServices";

export type FakeLocationService = LocationService & {
  /** The answer to every request. A test replaces it. */
  result: LocationResult;
  requestCount: number;
  hasOpenedSettings: boolean;
};

export function createFakeLocationService(): FakeLocationService {
  const service: FakeLocationService = {
    result: { status: "denied" },
    requestCount: 0,
    hasOpenedSettings: false,
    async requestPosition() {
      service.requestCount += 1;
      return service.result;
    },
    openSettings() {
      service.hasOpenedSettings = true;
    },
  };
  return service;
}
