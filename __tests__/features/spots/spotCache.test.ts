import {
  MAX_CACHED_SPOT_COUNT,
  readCachedSpots,
  replaceCachedSpots,
  writeCachedSpots,
} from "@/features/spots/spotCache";
import { createSpotQuery, MAX_RESPONSE_LENGTH, type SpotQuery } from "@/features/spots/spotQuery";
import type { Spot } from "@/shared/api/types";
import { type Database, openDatabase } from "@/shared/db/openDatabase";
import { createRegion, MAP_SPANS } from "@/shared/utils/geo";

import { CHIANG_MAI, createTestSpot } from "./createTestSpot";
import { openMemorySqlConnection } from "../../../dev/fakes/openMemorySqlConnection";

const WORLD_BOX = { west: -180, south: -90, east: 180, north: 90 };
const TOWN_QUERY = createSpotQuery(createRegion(CHIANG_MAI, MAP_SPANS.town), null, "map");

async function createCache(spots: Spot[]) {
  const database = await openDatabase(await openMemorySqlConnection());
  await database.runTransaction((transaction) => writeCachedSpots(transaction, spots, 0));
  return database;
}

function storeResponse(database: Database, query: SpotQuery, response: Spot[]) {
  return database.runTransaction((transaction) =>
    replaceCachedSpots(transaction, query, response, 1),
  );
}

async function listCachedIds(database: Database, box = WORLD_BOX) {
  const spots = await database.runQuery((executor) =>
    readCachedSpots(executor, { box, category: null }),
  );
  return spots.map(({ id }) => id);
}

function createSpots(length: number, overrides: Partial<Spot> = {}) {
  return Array.from({ length }, () => createTestSpot(overrides));
}

it("reads both sides of a box that crosses the antimeridian", async () => {
  const database = await createCache([
    createTestSpot({ id: "a", lat: -17, lon: 178.4 }),
    createTestSpot({ id: "b", lat: -17, lon: -179.9 }),
    createTestSpot({ id: "c", lat: -17, lon: 0 }),
  ]);
  const box = { west: 177, south: -19, east: -178, north: -16 };
  expect(await listCachedIds(database, box)).toEqual(["a", "b"]);
});

it("removes only the absent spots inside the response's box", async () => {
  const database = await createCache([
    createTestSpot({ id: "inside" }),
    createTestSpot({ id: "outside", lat: 13.75 }),
  ]);
  await storeResponse(database, TOWN_QUERY, []);
  expect(await listCachedIds(database)).toEqual(["outside"]);
});

it("keeps the other categories after a filtered response", async () => {
  const database = await createCache([createTestSpot({ id: "food" })]);
  await storeResponse(database, { ...TOWN_QUERY, category: "stay" }, []);
  expect(await listCachedIds(database)).toEqual(["food"]);
});

it.each([
  ["upvotes", { upvotes: 9 }, { upvotes: 1 }],
  ["distance", { lat: 18.8 }, { lat: 18.95 }],
] as const)(
  "keeps only the absent spots that a response sorted by %s truncated",
  async (sort, higherRank, lowerRank) => {
    const database = await createCache([
      createTestSpot({ id: "deleted", ...higherRank }),
      createTestSpot({ id: "truncated", ...lowerRank }),
    ]);
    const response = createSpots(MAX_RESPONSE_LENGTH, { upvotes: 5, lat: 18.9 });
    await storeResponse(database, { ...TOWN_QUERY, sort }, response);
    const ids = await listCachedIds(database);
    expect(ids).toContain("truncated");
    expect(ids).not.toContain("deleted");
  },
);

it("evicts the oldest spot beyond MAX_CACHED_SPOT_COUNT", async () => {
  const database = await createCache([createTestSpot({ id: "oldest" })]);
  await database.runTransaction((transaction) =>
    writeCachedSpots(transaction, createSpots(MAX_CACHED_SPOT_COUNT), 1),
  );
  const ids = await listCachedIds(database);
  expect(ids).toHaveLength(MAX_CACHED_SPOT_COUNT);
  expect(ids).not.toContain("oldest");
});
