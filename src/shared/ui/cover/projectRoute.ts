import { geoBounds, geoMercator, geoPath, type GeoProjection } from "d3-geo";
import { curveCatmullRom, line } from "d3-shape";

import { clampValue } from "@/shared/utils/collections";
import type { Position } from "@/shared/utils/geo";

import type { CoverLayout } from "./coverLayouts";
import { type Bounds, selectOutlines } from "./outlines";

/** The least that the cover's shorter side shows, so that a short route has coasts around it. */
const MIN_VIEW_SPAN_DEGREES = 7;
/** Mercator's y is infinite at the poles. */
const MAX_LATITUDE = 80;
const RADIANS_PER_DEGREE = Math.PI / 180;

type Point = [number, number];

export type RouteDrawing = { landPath: string; routePath: string; markers: Point[] };

const buildRoutePath = line().curve(curveCatmullRom);

/** Projects `route` and the land around it to SVG paths. An empty route gives a world view. */
export function projectRoute(route: readonly Position[], layout: CoverLayout): RouteDrawing {
  const positions = route.map(({ lat, lon }): Point => [
    lon,
    clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE),
  ]);
  const projection =
    positions.length > 0 ? fitProjectionToRoute(positions, layout) : fitProjectionToWorld(layout);
  // The margin keeps the stroke along the clipped edge out of view.
  projection.precision(0).clipExtent([
    [-8, -8],
    [layout.width + 8, layout.height + 8],
  ]);
  const markers = positions.map((position) => projection(position)!);
  return {
    landPath:
      geoPath(projection).digits(1)(selectOutlines(calculateViewBounds(projection, layout))) ?? "",
    routePath: buildRoutePath(markers) ?? "",
    markers,
  };
}

function fitProjectionToWorld({ width, height }: CoverLayout): GeoProjection {
  return geoMercator()
    .center([10, 22])
    .scale(Math.max(width / 5.6, height / 2.4))
    .translate([width / 2, height / 2]);
}

function fitProjectionToRoute(
  positions: Point[],
  { width, height, routeBox }: CoverLayout,
): GeoProjection {
  // `west` is greater than `east` when the shortest span crosses the antimeridian.
  const [[west, south], [east, north]] = geoBounds({ type: "MultiPoint", coordinates: positions });
  const spanDegrees = (east - west + 360) % 360;
  const projection = geoMercator()
    .rotate([-(west + spanDegrees / 2), 0])
    .scale(1)
    .translate([0, 0]);
  const [, top] = projection([0, north])!;
  const [, bottom] = projection([0, south])!;

  const scale = Math.min(
    (routeBox.right - routeBox.left) / (spanDegrees * RADIANS_PER_DEGREE),
    (routeBox.bottom - routeBox.top) / (bottom - top),
    Math.min(width, height) / (MIN_VIEW_SPAN_DEGREES * RADIANS_PER_DEGREE),
  );
  return projection
    .scale(scale)
    .translate([
      (routeBox.left + routeBox.right) / 2,
      (routeBox.top + routeBox.bottom) / 2 - (scale * (top + bottom)) / 2,
    ]);
}

function calculateViewBounds(projection: GeoProjection, { width, height }: CoverLayout): Bounds {
  const [centerLon, north] = projection.invert!([width / 2, 0])!;
  const [, south] = projection.invert!([width / 2, height])!;
  const halfSpanDegrees = width / 2 / projection.scale() / RADIANS_PER_DEGREE;
  return { west: centerLon - halfSpanDegrees, south, east: centerLon + halfSpanDegrees, north };
}
