import type { PackingItem } from "@/shared/sync/entities";

import type { DemoTrips } from "./demoTrips";
import { createPackingItem } from "./factories";

const ITEM_DESCRIPTIONS: [
  category: PackingItem["category"],
  name: string,
  quantity: number,
  packed: boolean,
][] = [
  ["clothes", "Merino T-shirt", 3, true],
  ["clothes", "Rain jacket", 1, false],
  ["clothes", "Light trousers", 1, false],
  ["clothes", "Socks", 4, true],
  ["toiletries", "Sunscreen", 1, true],
  ["toiletries", "Insect repellent", 1, true],
  ["toiletries", "Toothbrush", 1, false],
  ["electronics", "Power bank", 1, true],
  ["electronics", "Universal adapter", 1, true],
  ["documents", "Passport", 1, true],
  ["documents", "Visa photos", 4, false],
  ["documents", "Insurance card", 1, true],
  ["gear", "Padlock", 2, true],
  ["gear", "Head torch", 1, true],
  ["gear", "Quick-dry towel", 1, true],
  ["other", "Earplugs", 2, true],
];

/** The upcoming trip has no list, which shows "Copy from trip". */
export function createDemoPackingItems({ ongoing, past }: DemoTrips): PackingItem[] {
  return ITEM_DESCRIPTIONS.flatMap(([category, name, quantity, packed], order) => [
    createPackingItem({ tripId: ongoing.id, category, name, quantity, order, packed }),
    createPackingItem({ tripId: past.id, category, name, quantity, order, packed: true }),
  ]);
}
