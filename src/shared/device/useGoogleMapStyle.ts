import { useColorScheme } from "react-native";
import type { MapStyleElement } from "react-native-maps";

import { getCoverPalette, useThemeColors } from "@/shared/theme/colors";

/** The theme's only blue is in this cover palette. */
const BLUE_PALETTE_INDEX = 2;

export const WATER_COLOR = getCoverPalette(BLUE_PALETTE_INDEX).land;

/** Draws Android's map in the theme's colours, without the business pins that compete with ours. */
export function useGoogleMapStyle(): MapStyleElement[] {
  const colors = useThemeColors();
  const isDark = useColorScheme() === "dark";
  const roadColor = isDark ? colors.border : colors.surface;
  return [
    {
      elementType: "geometry",
      stylers: [{ color: isDark ? colors.surface : colors.surfaceMuted }],
    },
    { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
    {
      featureType: "administrative",
      elementType: "geometry.stroke",
      stylers: [{ color: colors.borderStrong }],
    },
    { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    {
      featureType: "poi.park",
      elementType: "geometry",
      stylers: [{ color: colors.successSubtle }],
    },
    { featureType: "road", elementType: "geometry", stylers: [{ color: roadColor }] },
    {
      featureType: "water",
      elementType: "geometry",
      stylers: [{ color: WATER_COLOR }, { lightness: isDark ? -65 : 60 }],
    },
  ];
}
