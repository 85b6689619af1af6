import { randomUUID } from "node:crypto";

import type { Spot } from "@/shared/api/types";

export const CHIANG_MAI = { lat: 18.7904, lon: 98.9847 };

export function createTestSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    name: "Noodle stall",
    category: "food",
    description: "Six stools and one pot.",
    priceLevel: 1,
    ...CHIANG_MAI,
    upvotes: 4,
    status: "visible",
    authorName: "slowboat",
    isAuthor: false,
    hasVoted: false,
    createdAt: "2026-12-12T12:00:00.000Z",
    ...overrides,
  };
}
