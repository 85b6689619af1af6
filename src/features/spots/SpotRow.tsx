import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { Spot } from "@/shared/api/types";
import { Badge } from "@/shared/ui/Badge";
import { Icon } from "@/shared/ui/Icon";
import { IconTile } from "@/shared/ui/IconTile";
import { Text } from "@/shared/ui/Text";
import { formatCount } from "@/shared/utils/text";

import { formatSpotSummary, SPOT_CATEGORIES } from "./spotLabels";

type Props = { spot: Spot; distanceMetres: number; onPress: () => void };

export function SpotRow({ spot, distanceMetres, onPress }: Props): ReactElement {
  const summary = formatSpotSummary(spot, distanceMetres);
  const isHidden = spot.status === "hidden";
  const voteColor = spot.hasVoted ? "accent" : "textMuted";
  const label = [
    spot.name,
    summary,
    formatCount(spot.upvotes, "up-vote"),
    isHidden && "Under review",
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID="spot-row"
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
    >
      <IconTile name={SPOT_CATEGORIES[spot.category].icon} />
      <View className="flex-1 items-start">
        <Text variant="bodyStrong" numberOfLines={2}>
          {spot.name}
        </Text>
        <Text variant="secondary" color="textMuted" className={clsx(isHidden && "mb-1")}>
          {summary}
        </Text>
        {isHidden && <Badge label="Under review" tone="warning" />}
      </View>
      <View className="flex-row items-center gap-0.5">
        <Icon name="arrow-up" size={14} color={voteColor} />
        <Text variant={spot.hasVoted ? "secondaryStrong" : "secondary"} color={voteColor}>
          {spot.upvotes.toLocaleString()}
        </Text>
      </View>
    </Pressable>
  );
}
