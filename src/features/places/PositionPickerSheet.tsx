import type { ReactElement } from "react";

import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import type { MapRegion, Position } from "@/shared/utils/geo";

import { MapPickerSheet } from "./MapPickerSheet";

type Props = { initialRegion: MapRegion; onSelect: (position: Position) => void };

/** Chooses the position of a record that has its own name. */
export function PositionPickerSheet({ initialRegion, onSelect }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  return (
    <MapPickerSheet
      initialRegion={initialRegion}
      onConfirm={(position) => {
        close();
        onSelect(position);
      }}
    />
  );
}
