import { addEventListener, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { Connectivity } from "./DeviceServices";

export const phoneConnectivity: Connectivity = {
  subscribe(listener) {
    // An unknown state counts as online, so that requests are attempted.
    const unsubscribe = addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no network change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
