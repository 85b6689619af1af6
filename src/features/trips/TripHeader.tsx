import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Trip } from "@/shared/sync/entities";
import { getTripPalette } from "@/shared/theme/colors";
import { GUTTER_WIDTH } from "@/shared/theme/layout";
import type { CoverLayout } from "@/shared/ui/cover/coverLayouts";
import { CoverTitle } from "@/shared/ui/cover/CoverTitle";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { IconButton } from "@/shared/ui/IconButton";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Text } from "@/shared/ui/Text";
import { countDays } from "@/shared/utils/dates";
import { formatDateRange } from "@/shared/utils/formatDates";
import { formatCount } from "@/shared/utils/text";
import { useToday } from "@/shared/utils/useClock";

import { summarizeDestinations } from "./destinationNames";
import { RouteSheet } from "./RouteSheet";

/** Heights below the status bar. */
export const COLLAPSED_HEADER_HEIGHT = 56;
const EXPANDED_HEADER_HEIGHT = 180;

/** Fits the route between the status bar, the Edit button and the title. */
function createHeaderCoverLayout(width: number, statusBarHeight: number): CoverLayout {
  return {
    width,
    height: statusBarHeight + EXPANDED_HEADER_HEIGHT,
    routeBox: {
      left: width * 0.4,
      top: statusBarHeight + 10,
      right: width - 76,
      bottom: statusBarHeight + 64,
    },
    markerRadius: 4,
    hasTitleGradient: true,
  };
}

type Props = { trip: Trip; isCollapsed: boolean };

export function TripHeader({ trip, isCollapsed }: Props): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const palette = getTripPalette(trip.id);
  const collapseProgress = useDerivedValue(() =>
    withTiming(isCollapsed ? 1 : 0, { duration: 200 }),
  );
  const heightStyle = useAnimatedStyle(() => ({
    height:
      top +
      interpolate(
        collapseProgress.get(),
        [0, 1],
        [EXPANDED_HEADER_HEIGHT, COLLAPSED_HEADER_HEIGHT],
      ),
  }));
  const coverStyle = useAnimatedStyle(() => ({ opacity: 1 - collapseProgress.get() }));

  return (
    <Animated.View style={[styles.header, { backgroundColor: palette.water }, heightStyle]}>
      <Animated.View style={[styles.cover, { height: top + EXPANDED_HEADER_HEIGHT }, coverStyle]}>
        <RouteCover
          route={trip.destinations}
          palette={palette}
          layout={createHeaderCoverLayout(width, top)}
        />
        {!isCollapsed && <CoverText trip={trip} />}
      </Animated.View>
      <View
        className="flex-row items-center justify-between gap-2 px-3.5"
        style={{ marginTop: top, height: COLLAPSED_HEADER_HEIGHT }}
      >
        <IconButton
          label="Back"
          icon="chevron-back"
          color="coverText"
          onPress={navigation.goBack}
          className="bg-scrim"
        />
        {isCollapsed && (
          <Text
            role="heading"
            variant="sectionTitle"
            color="coverText"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {trip.name}
          </Text>
        )}
        <IconButton
          label="Edit trip"
          icon="create-outline"
          color="coverText"
          onPress={() => navigation.navigate("TripEditor", { tripId: trip.id })}
          className="bg-scrim"
        />
      </View>
    </Animated.View>
  );
}

function CoverText({ trip }: { trip: Trip }): ReactElement {
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const { width } = useWindowDimensions();
  const textProps = { color: "coverText", numberOfLines: 1, maxFontScale: 1.15 } as const;
  return (
    <View className="px-gutter pb-3.5">
      <Text
        {...textProps}
        variant="label"
        style={{ letterSpacing: 0.4 }}
        className="mb-1"
      >{`${formatDateRange(trip, today)} · ${formatCount(countDays(trip), "day")}`}</Text>
      <CoverTitle
        role="heading"
        title={trip.name}
        maxWidth={width - 2 * GUTTER_WIDTH}
        variants={["screenTitle", "sheetTitle"]}
      />
      {trip.destinations.length > 0 && (
        <Pressable
          role="button"
          accessibilityHint="Lists every destination"
          onPress={() => openOverlay(<RouteSheet trip={trip} />)}
          className="-my-[13px] py-[13px] active:opacity-60"
        >
          <Text {...textProps} variant="secondary">
            {summarizeDestinations(trip.destinations)}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: "hidden" },
  cover: { position: "absolute", left: 0, right: 0, bottom: 0, justifyContent: "flex-end" },
});
