import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { MapMarker } from "@/shared/device/DeviceServices";

export function FakeMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Pressable
      role={marker.onPress ? "button" : "img"}
      aria-label={[marker.title, marker.description].filter(Boolean).join(", ")}
      onPress={() => marker.onPress?.()}
      className="active:opacity-70"
    >
      {marker.element}
    </Pressable>
  );
}
