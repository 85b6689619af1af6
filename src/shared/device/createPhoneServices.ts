import { create as createHttpClient } from "axios";
import { fetch as fetchStream } from "expo/fetch";
import * as Haptics from "expo-haptics";
import * as SecureStore from "expo-secure-store";
import { AccessibilityInfo, Platform } from "react-native";

import { createLocationService } from "./createLocationService";
import { createOidcSignIn } from "./createOidcSignIn";
import type { DeviceServices, HapticEffect, RequestIdToken } from "./DeviceServices";
import { NativeMapView } from "./NativeMapView";
import { NativeTimePicker } from "./NativeTimePicker";
import { openExpoSqlConnection } from "./openExpoSqlConnection";
import { parseApiUrl } from "./parseApiUrl";
import { phoneConnectivity } from "./phoneConnectivity";
import { phoneFileSharing } from "./phoneFileSharing";
import { systemClock } from "./systemClock";

const TOKEN_KEY = "sessionToken";

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
};

function createGoogleSignIn(): RequestIdToken | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!clientId) return null;
  // Google requires the redirect's scheme to be the application id, which app.json registers.
  return createOidcSignIn({
    issuerUrl: "https://accounts.google.com",
    clientId,
    redirectUri: "app.daypack:/oauthredirect",
  });
}

export function createPhoneServices(): DeviceServices {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
  return {
    clock: systemClock,
    connectivity: phoneConnectivity,
    httpClient: createHttpClient({ baseURL: apiUrl }),
    fetchStream,
    fileSharing: phoneFileSharing,
    location: createLocationService(systemClock),
    tokenStorage: {
      readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
      writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    openSqlConnection: openExpoSqlConnection,
    playHapticEffect: (effect) => void HAPTIC_EFFECTS[effect](),
    setScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
    requestGoogleIdToken: createGoogleSignIn(),
    MapView: NativeMapView,
    TimePicker: NativeTimePicker,
  };
}
