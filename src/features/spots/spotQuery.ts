import type { Spot, SpotCategory } from "@/shared/api/types";
import {
  type BoundingBox,
  calculateDistanceMetres,
  getBoundingBox,
  type MapRegion,
  type Position,
} from "@/shared/utils/geo";

/** The server truncates a response at this length. */
export const MAX_RESPONSE_LENGTH = 300;
/** The box is larger than the view, so that pins are already there after a short pan. */
const BOX_SCALE = 2;
/** About 25 km in each direction. It fills the list, and caches a whole town at any zoom. */
const MIN_BOX_SPAN = 0.5;
const MAX_CENTERED_LON_SPAN = 350;

export type SpotView = "map" | "list";

export type SpotQuery = {
  center: Position;
  box: BoundingBox;
  category: SpotCategory | null;
  sort: "upvotes" | "distance";
};

export function createSpotQuery(
  { lat, lon, ...region }: MapRegion,
  category: SpotCategory | null,
  view: SpotView,
): SpotQuery {
  const latSpan = Math.max(region.latSpan * BOX_SCALE, MIN_BOX_SPAN);
  const lonSpan = Math.max(region.lonSpan * BOX_SCALE, MIN_BOX_SPAN);
  const center = { lat, lon };
  // A close map sorts by distance instead, so that truncation drops only spots that are off screen.
  if (view === "map" && lonSpan > MIN_BOX_SPAN) {
    const box = getBoundingBox({ ...center, latSpan, lonSpan });
    return { center, box, category, sort: "upvotes" };
  }
  // The server measures from the box's centre, which clipping at the world's edges would move.
  const box = getBoundingBox({
    ...center,
    latSpan: Math.min(latSpan, 2 * (90 - Math.abs(lat))),
    lonSpan: Math.min(lonSpan, MAX_CENTERED_LON_SPAN),
  });
  return { center, box, category, sort: "distance" };
}

/** True when `spot`, which matches `query`, may be absent from `response` only through truncation. */
export function isBeyondResponse(spot: Spot, query: SpotQuery, response: Spot[]): boolean {
  const lastSpot = response[MAX_RESPONSE_LENGTH - 1];
  if (!lastSpot) return false;
  if (query.sort === "upvotes") return !spot.isAuthor && spot.upvotes <= lastSpot.upvotes;
  return (
    calculateDistanceMetres(query.center, spot) >= calculateDistanceMetres(query.center, lastSpot)
  );
}
