import type { ReactElement } from "react";
import { View } from "react-native";

import type { MapViewProps } from "@/shared/device/DeviceServices";

import { FakeMarker } from "./FakeMarker";

/** A map for Jest. It renders only the markers; a test reads its props and fires its events. */
export function FakeMapView({ markers = [] }: MapViewProps): ReactElement {
  return (
    <View testID="map">
      {markers.map((marker) => (
        <FakeMarker key={marker.key} marker={marker} />
      ))}
    </View>
  );
}
