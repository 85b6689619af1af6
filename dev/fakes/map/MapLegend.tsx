import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { getCoverPalette } from "@/shared/theme/colors";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { Text } from "@/shared/ui/Text";
import { formatDistance } from "@/shared/utils/formatGeo";

import { MIN_OUTLINE_LON_SPAN } from "./BaseMap";
import type { Camera, Size } from "./camera";
import { calculateScale } from "./mapScale";

const MIN_HEIGHT_FOR_OVERVIEW = 600;

type Props = { camera: Camera; size: Size; bottom: number };

/** A scale bar and, in a view too close for outlines, an overview of the surrounding country. */
export function MapLegend({ camera, size, bottom }: Props): ReactElement {
  const scale = calculateScale(camera, size);
  // Rounded, so that panning does not project the overview again on every frame.
  const lat = Math.round(camera.lat * 4) / 4;
  const lon = Math.round(camera.lon * 4) / 4;
  const route = useMemo(() => [{ lat, lon }], [lat, lon]);

  return (
    <View
      style={{ bottom, pointerEvents: "none" }}
      className="absolute left-gutter right-gutter flex-row items-end justify-between"
    >
      <View>
        <Text variant="mono" color="textMuted">
          {formatDistance(scale.metres)}
        </Text>
        <View
          style={{ width: scale.pixels }}
          className="h-1.5 border-x border-b border-text-muted"
        />
      </View>
      {camera.lonSpan < MIN_OUTLINE_LON_SPAN && size.height >= MIN_HEIGHT_FOR_OVERVIEW && (
        <View className="h-[76px] w-[76px] overflow-hidden rounded-input border-2 border-surface">
          <RouteCover route={route} palette={getCoverPalette(0)} layout={COVER_LAYOUTS.thumbnail} />
        </View>
      )}
    </View>
  );
}
