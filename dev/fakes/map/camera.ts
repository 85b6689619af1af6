import { geoMercator, type GeoProjection } from "d3-geo";

import { clampValue } from "@/shared/utils/collections";
import { type MapRegion, type Position, wrapLongitude } from "@/shared/utils/geo";

const MAX_LATITUDE = 80;
const MIN_LON_SPAN = 0.001;

export type Size = { width: number; height: number };
/** Pixels from the top left corner of the map. */
export type Point = [x: number, y: number];
export type Camera = Position & { lonSpan: number };

export function createProjection(camera: Camera, { width, height }: Size): GeoProjection {
  return geoMercator()
    .rotate([-camera.lon, 0])
    .center([0, camera.lat])
    .scale(width / ((camera.lonSpan * Math.PI) / 180))
    .translate([width / 2, height / 2]);
}

export function getPositionAt(camera: Camera, size: Size, point: Point): Position {
  const [lon, lat] = createProjection(camera, size).invert!(point)!;
  return { lat, lon: wrapLongitude(lon) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const north = getPositionAt(camera, size, [0, 0]).lat;
  const south = getPositionAt(camera, size, [0, size.height]).lat;
  return { ...camera, latSpan: 2 * Math.max(north - camera.lat, camera.lat - south) };
}

/** Enlarges the map by `scale`, and moves it so that what was at `from` is at `to`. */
export type CameraMove = { from: Point; to: Point; scale: number };

export function moveCamera(camera: Camera, size: Size, { from, to, scale }: CameraMove): Camera {
  const lonSpan = clampValue(camera.lonSpan / scale, MIN_LON_SPAN, 360);
  const anchorCamera = { ...getPositionAt(camera, size, from), lonSpan };
  const { lat, lon } = getPositionAt(anchorCamera, size, [size.width - to[0], size.height - to[1]]);
  return { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lon, lonSpan };
}
