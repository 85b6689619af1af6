import type { ReactElement } from "react";
import { View } from "react-native";

import { COVER_COLORS, getCoverPalette, useShadowStyle } from "@/shared/theme/colors";
import { useIsScreenShort } from "@/shared/theme/layout";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";

/** Peru, the Balkans and the Mekong, from back to front. */
const POSTCARDS = [
  {
    paletteIndex: 1,
    transform: [{ translateX: -70 }, { translateY: 22 }, { rotate: "-11deg" }],
    route: [
      { lat: -12.0, lon: -77.0 },
      { lat: -14.1, lon: -75.7 },
      { lat: -13.5, lon: -72.0 },
      { lat: -16.5, lon: -68.1 },
    ],
  },
  {
    paletteIndex: 2,
    transform: [{ translateX: 70 }, { translateY: 22 }, { rotate: "10deg" }],
    route: [
      { lat: 45.8, lon: 16.0 },
      { lat: 43.9, lon: 18.4 },
      { lat: 42.4, lon: 18.8 },
      { lat: 41.1, lon: 20.8 },
    ],
  },
  {
    paletteIndex: 0,
    transform: [],
    route: [
      { lat: 13.8, lon: 100.5 },
      { lat: 18.8, lon: 99.0 },
      { lat: 19.9, lon: 102.1 },
      { lat: 21.0, lon: 105.8 },
      { lat: 15.9, lon: 108.3 },
    ],
  },
];

/** The illustration of the empty Dashboard. */
export function PostcardStack(): ReactElement {
  const shadowStyle = useShadowStyle();
  const isScreenShort = useIsScreenShort();
  return (
    <View
      className="h-[214px] w-[132px]"
      style={isScreenShort && { marginTop: -60, marginBottom: -36, transform: [{ scale: 0.7 }] }}
    >
      {POSTCARDS.map(({ paletteIndex, transform, route }) => (
        <View
          key={paletteIndex}
          className="absolute h-[172px] w-full rounded-card p-1"
          style={[shadowStyle, { transform, backgroundColor: COVER_COLORS.text }]}
        >
          <View className="flex-1 overflow-hidden rounded-input">
            <RouteCover
              route={route}
              palette={getCoverPalette(paletteIndex)}
              layout={COVER_LAYOUTS.postcard}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
