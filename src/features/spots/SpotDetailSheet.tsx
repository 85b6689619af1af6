import type { ReactElement } from "react";
import { View } from "react-native";

import type { Spot } from "@/shared/api/types";
import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { Badge } from "@/shared/ui/Badge";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { IconTile } from "@/shared/ui/IconTile";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { Text } from "@/shared/ui/Text";
import { getLocalDate } from "@/shared/utils/dates";
import { formatDateWithYear } from "@/shared/utils/formatDates";
import { calculateDistanceMetres, type Position } from "@/shared/utils/geo";

import { SpotActionButtons } from "./SpotActionButtons";
import { SpotEditorSheet } from "./SpotEditorSheet";
import { formatSpotSummary, SPOT_CATEGORIES } from "./spotLabels";
import { useSpot } from "./useSpot";

type Props = {
  cachedSpot: Spot;
  /** The distance is measured from here, and omitted when this is null. */
  origin: Position | null;
  onSaved: (spot: Spot) => void;
  onNewTrip: () => void;
};

export function SpotDetailSheet({ cachedSpot, origin, onSaved, onNewTrip }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const { spot, isOffline } = useSpot(cachedSpot);

  return (
    <Sheet
      title={(spot ?? cachedSpot).name}
      header={spot && <SpotSummary spot={spot} origin={origin} />}
    >
      <ScrollBody>
        {spot ? (
          <>
            <SpotDescription spot={spot} />
            {isOffline && (
              <Banner
                tone="warning"
                icon="cloud-offline-outline"
                message={`Voting and ${spot.isAuthor ? "editing" : "reporting"} need a connection.`}
              />
            )}
            <SpotActionButtons
              spot={spot}
              isOffline={isOffline}
              onEdit={() => openOverlay(<SpotEditorSheet spot={spot} onSaved={onSaved} />)}
              onNewTrip={onNewTrip}
            />
          </>
        ) : (
          <EmptyState
            icon="eye-off-outline"
            title="No longer shared"
            message="This spot was deleted, or hidden after reports."
          >
            <Button label="Back to spots" variant="secondary" onPress={close} />
          </EmptyState>
        )}
      </ScrollBody>
    </Sheet>
  );
}

function SpotSummary({ spot, origin }: { spot: Spot; origin: Position | null }): ReactElement {
  const distanceMetres = origin ? calculateDistanceMetres(origin, spot) : undefined;
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={SPOT_CATEGORIES[spot.category].icon} />
      <Text
        variant="mono"
        color="textMuted"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {formatSpotSummary(spot, distanceMetres)}
      </Text>
    </View>
  );
}

function SpotDescription({ spot }: { spot: Spot }): ReactElement {
  const author = spot.isAuthor ? `${spot.authorName} (you)` : spot.authorName;
  const date = formatDateWithYear(getLocalDate(Date.parse(spot.createdAt)));
  return (
    <View className="gap-3 pb-1">
      <Text role="heading" variant="sheetTitle">
        {spot.name}
      </Text>
      {spot.status === "hidden" && (
        <View className="items-start gap-1.5 rounded-input border border-border bg-surface p-3">
          <Badge label="Under review" tone="warning" icon="eye-off-outline" />
          <Text variant="secondary" color="textMuted">
            Other travellers reported this spot. Only you can see it until it has been checked.
          </Text>
        </View>
      )}
      <Text selectable>{spot.description}</Text>
      <Text variant="secondary" color="textMuted">
        Shared by {author} · {date}
      </Text>
    </View>
  );
}
