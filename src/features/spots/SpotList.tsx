import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { Spot } from "@/shared/api/types";
import { EmptyState } from "@/shared/ui/EmptyState";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { SkeletonRows } from "@/shared/ui/SkeletonRows";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";
import { VirtualizedCard } from "@/shared/ui/VirtualizedCard";
import { calculateDistanceMetres, type Position } from "@/shared/utils/geo";

import type { EmptyAreaDescription } from "./describeEmptyArea";
import { SpotRow } from "./SpotRow";
import type { SpotsState } from "./useSpots";

type Props = {
  spotsState: SpotsState;
  center: Position;
  emptyArea: EmptyAreaDescription;
  onOpenSpot: (spot: Spot) => void;
};

/** The spots sorted by distance from `center`. */
export function SpotList({ spotsState, center, emptyArea, onOpenSpot }: Props): ReactElement {
  const { spots, isLoading, error, refresh } = spotsState;
  const refreshControl = useRefreshControl(refresh);
  const rows = useMemo(
    () =>
      spots
        .map((spot) => ({ spot, distanceMetres: calculateDistanceMetres(center, spot) }))
        .sort((left, right) => left.distanceMetres - right.distanceMetres),
    [spots, center],
  );

  function renderEmptyList(): ReactElement | null {
    if (isLoading) return <SkeletonRows label="Loading spots" />;
    return error ? null : <EmptyState {...emptyArea} />;
  }

  return (
    <VirtualizedCard
      items={rows}
      keyExtractor={({ spot }) => spot.id}
      renderItem={(row) => <SpotRow {...row} onPress={() => onOpenSpot(row.spot)} />}
      ListHeaderComponent={
        <View>{(rows.length > 0 || isLoading) && <SectionLabel title="Nearest first" />}</View>
      }
      ListEmptyComponent={renderEmptyList()}
      refreshControl={refreshControl}
    />
  );
}
