// Country outlines from Natural Earth (public domain), packaged by world-atlas.

import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

/** A view that spans more degrees of longitude than this uses the coarser outlines. */
const MAX_DETAILED_SPAN_DEGREES = 70;

type WorldTopology = Topology<{ countries: GeometryCollection }>;

/** In degrees. A view across the antimeridian has `west` below -180 or `east` above 180. */
export type Bounds = { west: number; south: number; east: number; north: number };

type Outline = { rings: Position[][]; bounds: Bounds };

// Decoded on first use, to keep the work out of app start.
let detailedOutlines: Outline[] | undefined;
let coarseOutlines: Outline[] | undefined;

/** Returns only the polygons that can be visible in `view`, because projecting all is slow. */
export function selectOutlines(view: Bounds): MultiPolygon {
  const outlines =
    view.east - view.west > MAX_DETAILED_SPAN_DEGREES
      ? (coarseOutlines ??= decodeOutlines(require("world-atlas/countries-110m.json")))
      : (detailedOutlines ??= decodeOutlines(require("world-atlas/countries-50m.json")));
  const visibleOutlines = outlines.filter(({ bounds }) => hasOverlap(bounds, view));
  return { type: "MultiPolygon", coordinates: visibleOutlines.map(({ rings }) => rings) };
}

function decodeOutlines(topology: WorldTopology): Outline[] {
  return feature(topology, topology.objects.countries)
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((geometry) =>
      geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((rings) => ({ rings, bounds: calculateBounds(rings.flat()) }));
}

function calculateBounds(positions: Position[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lon = 0, lat = 0] of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

function hasOverlap(outline: Bounds, view: Bounds): boolean {
  return (
    outline.south <= view.north &&
    outline.north >= view.south &&
    [-360, 0, 360].some(
      (shift) => outline.west + shift <= view.east && outline.east + shift >= view.west,
    )
  );
}
