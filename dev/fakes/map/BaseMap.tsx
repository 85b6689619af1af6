import { geoGraticule, geoPath } from "d3-geo";
import type { MultiLineString } from "geojson";
import type { ReactElement } from "react";

import { WATER_COLOR } from "@/shared/device/useGoogleMapStyle";
import { useThemeColors } from "@/shared/theme/colors";
import { type Bounds, selectOutlines } from "@/shared/ui/cover/outlines";
import type { Position } from "@/shared/utils/geo";

import { type Camera, createProjection, getVisibleRegion, type Point, type Size } from "./camera";
import { calculateScale, type MapScale, roundDownToStep } from "./mapScale";

/** The outlines are accurate to a few kilometres, so a closer view would put towns in the sea. */
export const MIN_OUTLINE_LON_SPAN = 0.6;
const RING_NUMBERS = [5, 4, 3, 2, 1];
/** Omits Antarctica, which the projection would stretch over a third of the world view. */
const MIN_OUTLINE_LATITUDE = -60;
const CLIP_MARGIN = 8;

type Props = { camera: Camera; size: Size; ringCenter: Position };

/** A grid over country outlines, or over distance rings in a close view. */
export function BaseMap({ camera, size, ringCenter }: Props): ReactElement {
  const colors = useThemeColors();
  const projection = createProjection(camera, size).clipExtent([
    [-CLIP_MARGIN, -CLIP_MARGIN],
    [size.width + CLIP_MARGIN, size.height + CLIP_MARGIN],
  ]);
  const createPath = geoPath(projection);
  const bounds = getVisibleBounds(camera, size);
  const gridStep = roundDownToStep(camera.lonSpan / 3);
  const hasOutlines = camera.lonSpan >= MIN_OUTLINE_LON_SPAN;

  return (
    <svg {...size} aria-hidden style={{ position: "absolute", background: colors.background }}>
      {hasOutlines ? (
        <>
          <rect {...size} fill={WATER_COLOR} opacity={0.36} />
          <path
            d={
              createPath(
                selectOutlines({ ...bounds, south: Math.max(bounds.south, MIN_OUTLINE_LATITUDE) }),
              ) ?? ""
            }
            fill={colors.surfaceMuted}
            stroke={colors.borderStrong}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
        </>
      ) : (
        <>
          <rect {...size} fill={colors.surfaceMuted} />
          <DistanceRings
            center={projection([ringCenter.lon, ringCenter.lat])!}
            scale={calculateScale(camera, size)}
          />
        </>
      )}
      <g fill="none" stroke={colors.borderStrong}>
        <path d={createPath(createGrid(bounds, gridStep / 5)) ?? ""} opacity={0.1} />
        <path d={createPath(createGrid(bounds, gridStep)) ?? ""} opacity={0.18} />
      </g>
    </svg>
  );
}

/** The rings are one scale bar apart. */
function DistanceRings({ center, scale }: { center: Point; scale: MapScale }): ReactElement {
  const colors = useThemeColors();
  return (
    <g transform={`translate(${center.join(" ")})`} stroke={colors.accent} strokeWidth={1.3}>
      {RING_NUMBERS.map((ringNumber) => (
        <circle
          key={ringNumber}
          r={ringNumber * scale.pixels}
          fill={colors.surface}
          fillOpacity={0.24}
          strokeOpacity={0.55}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
      ))}
      <path d="M-6 0H6M0 -6V6" />
    </g>
  );
}

function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const { lat, lon, latSpan, lonSpan } = getVisibleRegion(camera, size);
  return {
    west: lon - lonSpan / 2,
    south: Math.max(lat - latSpan / 2, -89.9),
    east: lon + lonSpan / 2,
    north: Math.min(lat + latSpan / 2, 89.9),
  };
}

function createGrid({ west, south, east, north }: Bounds, stepDegrees: number): MultiLineString {
  return geoGraticule()
    .extent([
      [west, south],
      [east, north],
    ])
    .stepMajor([360, 360])
    .stepMinor([stepDegrees, stepDegrees])();
}
