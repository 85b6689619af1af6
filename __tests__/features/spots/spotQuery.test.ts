import { createSpotQuery } from "@/features/spots/spotQuery";
import { createRegion, MAP_SPANS, WORLD_REGION } from "@/shared/utils/geo";

import { CHIANG_MAI } from "./createTestSpot";

it("has west greater than east across the antimeridian", () => {
  const region = { lat: -17.5, lon: 179.5, latSpan: 1.5, lonSpan: 2.5 };
  expect(createSpotQuery(region, null, "map").box).toEqual({
    west: 177,
    south: -19,
    east: -178,
    north: -16,
  });
});

it("limits the world's box to valid coordinates", () => {
  expect(createSpotQuery(WORLD_REGION, null, "map").box).toEqual({
    west: -180,
    south: -90,
    east: 180,
    north: 90,
  });
});

it("centres a list's box on the map centre, from which the server measures distance", () => {
  const { box } = createSpotQuery({ ...WORLD_REGION, lat: 40, lon: 100 }, null, "list");
  expect(box).toEqual({ west: -75, south: -10, east: -85, north: 90 });
});

it.each([
  ["map", "country", "upvotes"],
  ["map", "town", "distance"],
  ["list", "country", "distance"],
] as const)("sorts a %s of a %s by %s", (view, size, expectedSort) => {
  const region = createRegion(CHIANG_MAI, MAP_SPANS[size]);
  expect(createSpotQuery(region, null, view).sort).toBe(expectedSort);
});
