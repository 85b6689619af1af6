import { addEventListener } from "@react-native-community/netinfo";
import { create as createHttpClient } from "axios";
import { fetch as fetchStream } from "expo/fetch";
import * as Haptics from "expo-haptics";
import * as SecureStore from "expo-secure-store";

import { createLocationService } from "./createLocationService";
import type { DeviceServices, HapticEffect } from "./DeviceServices";
import { NativeMapView } from "./NativeMapView";
import { NativeTimePicker } from "./NativeTimePicker";
import { openExpoSqlConnection } from "./openExpoSqlConnection";
import { parseApiUrl } from "./parseApiUrl";
import { systemClock } from "./systemClock";

const TOKEN_KEY = "sessionToken";

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
};

export function createPhoneServices(): DeviceServices {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
  return {
    clock: systemClock,
    connectivity: {
      // An unknown state counts as online, so that requests are attempted.
      subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    },
    httpClient: createHttpClient({ baseURL: apiUrl }),
    fetchStream,
    location: createLocationService(systemClock),
    tokenStorage: {
      readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
      writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    openSqlConnection: openExpoSqlConnection,
    playHapticEffect: (effect) => void HAPTIC_EFFECTS[effect](),
    MapView: NativeMapView,
    TimePicker: NativeTimePicker,
  };
}
