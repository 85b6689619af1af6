import { Linking, Platform } from "react-native";

import { Dialog } from "@/shared/ui/overlay/Dialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";

type NamedLocation = { name: string; lat: number | null; lon: number | null };

function buildDirectionsUrl({ name, lat, lon }: NamedLocation): string {
  const destination = lat !== null && lon !== null ? `${lat},${lon}` : encodeURIComponent(name);
  return Platform.OS === "ios" ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

/** Returns a function that opens a location in the phone's maps app. */
export function useOpenDirections(): (location: NamedLocation) => void {
  const openOverlay = useOpenOverlay();
  return (location) => {
    Linking.openURL(buildDirectionsUrl(location)).catch(() =>
      openOverlay(<Dialog title="No maps app" message="Install a maps app to get directions." />),
    );
  };
}
