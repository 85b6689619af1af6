import type { ReactElement } from "react";
import { View } from "react-native";

import { useOpenDirections } from "@/features/places/useOpenDirections";
import type { Spot } from "@/shared/api/types";
import { useIsNarrowLayout } from "@/shared/theme/layout";
import { Button } from "@/shared/ui/Button";
import { Icon } from "@/shared/ui/Icon";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";

import { useAddToItinerary } from "./useAddToItinerary";
import { useSpotActions } from "./useSpotActions";

type Props = { spot: Spot; isOffline: boolean; onEdit: () => void; onNewTrip: () => void };

export function SpotActionButtons({ spot, isOffline, onEdit, onNewTrip }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const openDirections = useOpenDirections();
  const hasIcons = !useIsNarrowLayout();
  const actions = useSpotActions(spot);
  const addToItinerary = useAddToItinerary({
    onAdded: close,
    onNewTrip() {
      close();
      onNewTrip();
    },
  });

  return (
    <View className="gap-2.5">
      <RequestErrorBanner error={actions.error} onRetry={actions.retryAction} />
      <View className="flex-row flex-wrap gap-2">
        {spot.hasVoted ? (
          <VotedLabel upvotes={spot.upvotes} />
        ) : (
          <Button
            variant="secondary"
            icon={hasIcons ? "arrow-up" : undefined}
            label={`Up-vote · ${spot.upvotes.toLocaleString()}`}
            isDisabled={isOffline || spot.status === "hidden"}
            isLoading={actions.pendingType === "upvote"}
            onPress={actions.addUpvote}
            className="grow"
          />
        )}
        <Button
          variant="secondary"
          icon={hasIcons ? "navigate-outline" : undefined}
          label="Directions"
          onPress={() => openDirections(spot)}
          className="grow"
        />
      </View>
      <Button label="Add to itinerary" onPress={() => addToItinerary(spot)} />
      <View className="flex-row flex-wrap justify-center gap-x-8">
        {spot.isAuthor ? (
          <>
            <Button
              variant="link"
              icon="create-outline"
              label="Edit"
              isDisabled={isOffline}
              onPress={onEdit}
            />
            <Button
              variant="link"
              color="danger"
              icon="trash-outline"
              label="Delete"
              isDisabled={isOffline}
              isLoading={actions.pendingType === "delete"}
              onPress={actions.confirmDelete}
            />
          </>
        ) : (
          <Button
            variant="link"
            icon="flag-outline"
            label="Report"
            isDisabled={isOffline}
            isLoading={actions.pendingType === "report"}
            onPress={actions.openReportMenu}
          />
        )}
      </View>
    </View>
  );
}

/** Replaces the Up-vote button, because a vote cannot be repeated or withdrawn. */
function VotedLabel({ upvotes }: { upvotes: number }): ReactElement {
  return (
    <View className="min-h-control grow flex-row items-center justify-center gap-2 rounded-full bg-accent-subtle px-3 py-2">
      <Icon name="checkmark" color="accent" />
      <Text variant="bodyStrong" color="accent" aria-live="polite" className="shrink">
        Up-voted · {upvotes.toLocaleString()}
      </Text>
    </View>
  );
}
