import type { LocationService } from "@/shared/device/DeviceServices";

const LOCATION_TIMEOUT_MS = 15_000;

export const browserLocation: LocationService = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: "found", position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? "denied" : "unavailable" }),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    }),
  // A page cannot open the browser's settings.
  openSettings: () => window.alert("Allow location in this site's browser settings."),
};
