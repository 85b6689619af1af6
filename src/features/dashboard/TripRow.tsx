import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { Trip } from "@/shared/sync/entities";
import { getTripPalette } from "@/shared/theme/colors";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { Text } from "@/shared/ui/Text";
import { formatDateRange } from "@/shared/utils/formatDates";
import { getTripState } from "@/shared/utils/tripDates";

import { TripStatistics } from "./TripStatistics";
import { formatCountdown } from "./upNext";

type Props = { trip: Trip; today: string };

export function TripRow({ trip, today }: Props): ReactElement {
  const navigation = useNavigation();
  const countdown =
    getTripState(trip, today) === "upcoming" ? ` · ${formatCountdown(trip, today)}` : "";
  return (
    <Pressable
      role="button"
      testID="trip-row"
      onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
      className="mb-2.5 flex-row items-center gap-3 rounded-card border border-border bg-surface p-2.5 active:bg-surface-muted"
    >
      <View className="h-[76px] w-[76px] overflow-hidden rounded-xl">
        <RouteCover
          route={trip.destinations}
          palette={getTripPalette(trip.id)}
          layout={COVER_LAYOUTS.thumbnail}
        />
      </View>
      <View className="flex-1">
        <Text variant="sectionTitle" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatDateRange(trip, today) + countdown}
        </Text>
        <TripStatistics trip={trip} />
      </View>
    </Pressable>
  );
}
