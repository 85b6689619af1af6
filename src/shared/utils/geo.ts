// Every angle is in degrees.

import { geoDistance } from "d3-geo";

const EARTH_RADIUS_METRES = 6_371_000;

export type Position = { lat: number; lon: number };

/** The centre and size of a map's visible area. Both spans are positive. */
export type MapRegion = Position & { latSpan: number; lonSpan: number };

/** Crosses the antimeridian when `west` is greater than `east`. */
export type BoundingBox = { west: number; south: number; east: number; north: number };

/** The `lonSpan` that suits each kind of place. */
export const MAP_SPANS = { street: 0.008, neighbourhood: 0.03, town: 0.05, country: 12 };

export const WORLD_REGION: MapRegion = { lat: 15, lon: 10, latSpan: 120, lonSpan: 340 };

/** Returns a region that is square on a Mercator map, so `lonSpan` fills a portrait screen. */
export function createRegion({ lat, lon }: Position, lonSpan: number): MapRegion {
  return { lat, lon, lonSpan, latSpan: lonSpan * Math.cos((lat * Math.PI) / 180) };
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function getBoundingBox({ lat, lon, latSpan, lonSpan }: MapRegion): BoundingBox {
  const isFullWidth = lonSpan >= 360;
  return {
    west: isFullWidth ? -180 : wrapLongitude(lon - lonSpan / 2),
    south: Math.max(lat - latSpan / 2, -90),
    east: isFullWidth ? 180 : wrapLongitude(lon + lonSpan / 2),
    north: Math.min(lat + latSpan / 2, 90),
  };
}

export function isInRegion({ lat, lon }: Position, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latSpan / 2 &&
    Math.abs(wrapLongitude(lon - region.lon)) <= region.lonSpan / 2
  );
}

export function calculateDistanceMetres(from: Position, to: Position): number {
  return geoDistance([from.lon, from.lat], [to.lon, to.lat]) * EARTH_RADIUS_METRES;
}
