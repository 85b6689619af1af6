import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { ExpenseEditorSheet } from "@/features/budget/ExpenseEditorSheet";
import { selectItemsByDate } from "@/features/itinerary/sortDayItems";
import type { Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { getTripPalette } from "@/shared/theme/colors";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Text } from "@/shared/ui/Text";
import { countDays } from "@/shared/utils/dates";
import { formatDate } from "@/shared/utils/formatDates";
import { getDayNumber, getTripState } from "@/shared/utils/tripDates";

import { formatCountdown } from "./upNext";
import { UpNextItems } from "./UpNextItems";

type Props = { trip: Trip; today: string };

export function UpNextCard({ trip, today }: Props): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const items = useTripRecords("itineraryItem", trip.id);
  const isOngoing = getTripState(trip, today) === "ongoing";
  const openTrip = (): void => navigation.navigate("TripDetail", { tripId: trip.id });

  return (
    <Card>
      <Pressable
        role="button"
        onPress={openTrip}
        className="min-h-40 justify-end px-4 pb-3 active:opacity-90"
      >
        <RouteCover route={trip.destinations} palette={getTripPalette(trip.id)} layoutName="card" />
        <Text variant="label" color="coverText">
          {isOngoing
            ? `Day ${getDayNumber(trip, today)} of ${countDays(trip)}`
            : `Starts ${formatCountdown(trip, today)}`}
        </Text>
        <Text variant="sheetTitle" color="coverText" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {trip.name}
        </Text>
      </Pressable>
      <View className="px-4 pb-4 pt-2.5">
        {!isOngoing && (
          <Text
            variant="label"
            color="textMuted"
            className="py-1.5"
          >{`Day 1 · ${formatDate(trip.startDate, today)}`}</Text>
        )}
        {items && (
          <UpNextItems
            dayItems={selectItemsByDate(items, isOngoing ? today : trip.startDate)}
            isToday={isOngoing}
          />
        )}
        <View className="mt-2.5 flex-row flex-wrap gap-2">
          <Button
            label={isOngoing ? "Open today" : "Open trip"}
            onPress={openTrip}
            className="grow"
          />
          <Button
            variant="secondary"
            icon="add"
            label="Add expense"
            onPress={() => openOverlay(<ExpenseEditorSheet trip={trip} />)}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
