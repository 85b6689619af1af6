import { useQuery } from "@tanstack/react-query";
import { dequal } from "dequal";
import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";

import { COVER_COLORS, type CoverPalette } from "@/shared/theme/colors";
import type { Position } from "@/shared/utils/geo";

import type { CoverLayout } from "./coverLayouts";
import { projectRoute, type RouteDrawing } from "./projectRoute";

const MAX_IDLE_WAIT_MS = 300;

type Props = { route: readonly Position[]; palette: CoverPalette; layout: CoverLayout };

/** Projects when the JavaScript thread is idle, so that a screen's first render never waits. */
function useRouteDrawing(
  route: readonly Position[],
  layout: CoverLayout,
): RouteDrawing | undefined {
  return useQuery({
    queryKey: ["cover", layout, route.map(({ lat, lon }) => [lat, lon])],
    queryFn: async () => {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_IDLE_WAIT_MS }));
      return projectRoute(route, layout);
    },
    staleTime: Infinity,
  }).data;
}

/** Fills its parent with a map of `route`, drawn from bundled outlines. */
export const RouteCover = memo(RouteMap, dequal);

function RouteMap({ route, palette, layout }: Props): ReactElement {
  const { width, height, markerRadius, hasTitleGradient } = layout;
  const drawing = useRouteDrawing(route, layout);
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.water }]}>
      {drawing && (
        <Svg
          testID="route-cover"
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Path
            d={drawing.landPath}
            fill="none"
            stroke={palette.land}
            strokeOpacity={0.25}
            strokeWidth={markerRadius * 1.5}
            strokeLinejoin="round"
          />
          <Path
            d={drawing.landPath}
            fill={palette.land}
            stroke={palette.water}
            strokeOpacity={0.3}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
          {hasTitleGradient && (
            <>
              <Defs>
                <LinearGradient id={gradientId} x1="0.6" y1="0" x2="0.4" y2="1">
                  <Stop offset="0.15" stopColor={palette.water} stopOpacity={0} />
                  <Stop offset="1" stopColor={palette.water} stopOpacity={0.85} />
                </LinearGradient>
              </Defs>
              <Rect width={width} height={height} fill={`url(#${gradientId})`} />
            </>
          )}
          <Path
            d={drawing.routePath}
            fill="none"
            stroke={COVER_COLORS.text}
            strokeWidth={markerRadius / 2}
            strokeDasharray={[0.1, markerRadius * 1.2]}
            strokeLinecap="round"
          />
          {drawing.markers.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={markerRadius} fill={COVER_COLORS.text} />
          ))}
        </Svg>
      )}
    </View>
  );
}
