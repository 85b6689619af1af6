import { geoGraticule, geoPath } from "d3-geo";
import type { MultiLineString } from "geojson";
import type { ReactElement } from "react";

import { WATER_COLOR } from "@/shared/device/useGoogleMapStyle";
import { useThemeColors } from "@/shared/theme/colors";
import { TEXT_STYLES } from "@/shared/theme/typography";
import { type Bounds, selectOutlines } from "@/shared/ui/cover/outlines";
import { formatDistance } from "@/shared/utils/formatGeo";
import type { Position } from "@/shared/utils/geo";

import { type Camera, createProjection, getVisibleRegion, type Point, type Size } from "./camera";
import { calculateScale, type MapScale, roundDownToStep } from "./mapScale";

/** The outlines are accurate to a few kilometres, so a closer view would put towns in the sea. */
export const MIN_OUTLINE_LON_SPAN = 0.6;
const RING_NUMBERS = [1, 2, 3, 4, 5];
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
          <rect {...size} fill={WATER_COLOR} opacity={0.24} />
          <path
            d={createPath(selectOutlines(bounds)) ?? ""}
            fill={colors.surfaceMuted}
            stroke={colors.borderStrong}
            strokeWidth={0.6}
            strokeLinejoin="round"
          />
        </>
      ) : (
        <>
          <rect {...size} fill={colors.surfaceMuted} opacity={0.6} />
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

function DistanceRings({ center, scale }: { center: Point; scale: MapScale }): ReactElement {
  const colors = useThemeColors();
  const { fontFamily, fontSize } = TEXT_STYLES.label;
  return (
    <g transform={`translate(${center.join(" ")})`}>
      {RING_NUMBERS.map((ringNumber) => (
        <g key={ringNumber}>
          <circle
            r={ringNumber * scale.pixels}
            fill={colors.accent}
            fillOpacity={0.022}
            stroke={colors.accent}
            strokeOpacity={0.4}
            strokeDasharray="1 5"
            strokeLinecap="round"
            strokeWidth={1.3}
          />
          <text
            y={ringNumber * scale.pixels - 6}
            textAnchor="middle"
            fill={colors.borderStrong}
            style={{ fontFamily, fontSize }}
          >
            {formatDistance(ringNumber * scale.metres)}
          </text>
        </g>
      ))}
      <path d="M-6 0H6M0 -6V6" stroke={colors.accent} strokeWidth={1.3} />
    </g>
  );
}

function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const { lat, lon, latSpan, lonSpan } = getVisibleRegion(camera, size);
  return {
    west: lon - lonSpan / 2,
    south: Math.max(lat - latSpan / 2, -85),
    east: lon + lonSpan / 2,
    north: Math.min(lat + latSpan / 2, 85),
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
