import { create as createHttpClient } from "axios";

import { createOidcSignIn } from "@/shared/device/createOidcSignIn";
import type { DeviceServices } from "@/shared/device/DeviceServices";
import { openExpoSqlConnection } from "@/shared/device/openExpoSqlConnection";
import { systemClock } from "@/shared/device/systemClock";

import { browserConnectivity } from "./fakes/browserConnectivity";
import { browserFileSharing } from "./fakes/browserFileSharing";
import { browserLocation } from "./fakes/browserLocation";
import { browserTokenStorage } from "./fakes/browserTokenStorage";
import { FakeTimePicker } from "./fakes/FakeTimePicker";
import { PreviewMapView } from "./fakes/map/PreviewMapView";

export function createPreviewServices(): DeviceServices {
  return {
    clock: systemClock,
    connectivity: browserConnectivity,
    httpClient: createHttpClient({ baseURL: process.env.EXPO_PUBLIC_API_URL }),
    fetchStream: (url, init) => fetch(url, init),
    location: browserLocation,
    fileSharing: browserFileSharing,
    tokenStorage: browserTokenStorage,
    openSqlConnection: openExpoSqlConnection,
    playHapticEffect: () => {},
    setScreenReaderFocus: () => {},
    requestGoogleIdToken: createOidcSignIn({
      issuerUrl: process.env.EXPO_PUBLIC_GOOGLE_ISSUER_URL!,
      clientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID!,
      redirectUri: location.origin,
    }),
    MapView: PreviewMapView,
    TimePicker: FakeTimePicker,
  };
}
