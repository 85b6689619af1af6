import * as Location from "expo-location";
import { Linking } from "react-native";

import type { Clock, LocationResult, LocationService } from "./DeviceServices";

export const LOCATION_TIMEOUT_MS = 15_000;
const LAST_KNOWN_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };

export function createLocationService(clock: Clock): LocationService {
  /** Resolves with null after `LOCATION_TIMEOUT_MS`. expo-location has no timeout option. */
  function readCurrentLocation(): Promise<Location.LocationObject | null> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.scheduleCallback(() => resolve(null), LOCATION_TIMEOUT_MS);
      // A lower accuracy avoids GPS, which is the only source without a connection.
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(resolve, reject)
        .finally(cancelTimeout);
    });
  }

  async function requestPosition(): Promise<LocationResult> {
    // Checked first, because iOS also reports a denied permission while location is off.
    if (!(await Location.hasServicesEnabledAsync())) return { status: "disabled" };
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    const location =
      (await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS)) ??
      (await readCurrentLocation());
    if (location === null) return { status: "unavailable" };
    const { latitude, longitude } = location.coords;
    return { status: "found", position: { lat: latitude, lon: longitude } };
  }

  return {
    requestPosition: () => requestPosition().catch(() => ({ status: "unavailable" })),
    openSettings: () => void Linking.openSettings(),
  };
}
