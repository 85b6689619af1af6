import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRuntime } from "@/shared/RuntimeContext";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { Icon } from "@/shared/ui/Icon";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { Text } from "@/shared/ui/Text";
import { formatPosition } from "@/shared/utils/formatGeo";
import type { MapRegion, Position } from "@/shared/utils/geo";
import { useMapRegion } from "@/shared/utils/useMapRegion";

const PIN_SIZE = 44;
const MAX_PRECISE_LON_SPAN = 0.2;

type Props = {
  initialRegion: MapRegion;
  /** Shown above the map. */
  header?: ReactNode;
  /** The caller closes the sheet, so that it can validate `header` first. */
  onConfirm: (position: Position) => void;
  onDismiss?: () => void;
};

/** Chooses a position by moving the map under a fixed pin. */
export function MapPickerSheet({
  initialRegion,
  header,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { MapView } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const { region, targetRegion, moveToRegion, setRegion } = useMapRegion(initialRegion);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  return (
    <Sheet title="Pick on the map" isFullHeight onDismiss={onDismiss}>
      {header}
      {hasMapFailed ? (
        <ScrollBody>
          <EmptyState
            icon="map-outline"
            title="The map couldn't load"
            message="Try again, or go back and search for the nearest town."
          >
            <Button label="Retry" variant="secondary" onPress={() => setHasMapFailed(false)} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <View className="flex-1 overflow-hidden border-y border-border bg-surface-muted">
            <MapView
              areTilesOptional
              targetRegion={targetRegion}
              onRegionChange={setRegion}
              onLongPress={(position) => moveToRegion({ ...region, ...position })}
              onLoadFailure={() => setHasMapFailed(true)}
            />
            <CenterPin />
          </View>
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="bg-background px-gutter pb-4 pt-2.5">
              <Text variant="secondary" color="textMuted" className="text-center">
                {region.lonSpan > MAX_PRECISE_LON_SPAN
                  ? "Zoom in to place the pin exactly"
                  : "Move the map to place the pin"}
              </Text>
              <Text variant="mono" className="mb-2.5 text-center">
                {formatPosition(region)}
              </Text>
              <Button
                label="Use this point"
                onPress={() => onConfirm({ lat: region.lat, lon: region.lon })}
              />
            </View>
          </KeyboardStickyView>
        </>
      )}
    </Sheet>
  );
}

/** A pin whose tip is at the centre of its parent. */
function CenterPin(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
      <View className="absolute h-1.5 w-3 rounded-full bg-scrim" />
      <View style={styles.pin}>
        <Icon name="location" size={PIN_SIZE} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinLayer: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  pin: { marginBottom: PIN_SIZE },
});
