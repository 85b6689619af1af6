import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { selectItemsByDate } from "@/features/itinerary/sortDayItems";
import type { Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { getTripPalette } from "@/shared/theme/colors";
import { GUTTER_WIDTH, MAX_COMPACT_FONT_SCALE, useIsWideLayout } from "@/shared/theme/layout";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import type { CoverLayout } from "@/shared/ui/cover/coverLayouts";
import { CoverTitle } from "@/shared/ui/cover/CoverTitle";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { Text } from "@/shared/ui/Text";
import { countDays } from "@/shared/utils/dates";
import { formatDate } from "@/shared/utils/formatDates";
import { getDayNumber, getTripState } from "@/shared/utils/tripDates";

import { formatCountdown } from "./upNext";
import { UpNextItems } from "./UpNextItems";

const CARD_PADDING = 16;

/** Fits the route above a title of two lines. */
function createCardCoverLayout(width: number): CoverLayout {
  return {
    width,
    height: 160,
    routeBox: { left: width * 0.58, top: 16, right: width - 28, bottom: 80 },
    markerRadius: 4,
    hasTitleGradient: true,
  };
}

type Props = { trip: Trip; today: string; onAddExpense: () => void };

export function UpNextCard({ trip, today, onAddExpense }: Props): ReactElement {
  const navigation = useNavigation();
  const items = useTripRecords("itineraryItem", trip.id);
  const isWide = useIsWideLayout();
  const cardWidth = useWindowDimensions().width - 2 * GUTTER_WIDTH;
  const isOngoing = getTripState(trip, today) === "ongoing";
  const openTrip = (): void => navigation.navigate("TripDetail", { tripId: trip.id });

  return (
    <Card>
      <Pressable
        role="button"
        onPress={openTrip}
        className="min-h-40 justify-end px-4 pb-3 active:opacity-90"
      >
        <RouteCover
          route={trip.destinations}
          palette={getTripPalette(trip.id)}
          layout={createCardCoverLayout(cardWidth)}
        />
        <Text
          variant="label"
          color="coverText"
          maxFontScale={MAX_COMPACT_FONT_SCALE}
          className="mb-1"
        >
          {isOngoing
            ? `Day ${getDayNumber(trip, today)} of ${countDays(trip)}`
            : `Starts ${formatCountdown(trip, today)}`}
        </Text>
        <CoverTitle
          title={trip.name}
          maxWidth={cardWidth - 2 * CARD_PADDING}
          variants={["sheetTitle"]}
        />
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
            icon={isWide ? "add" : undefined}
            label="Add expense"
            onPress={onAddExpense}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
}
