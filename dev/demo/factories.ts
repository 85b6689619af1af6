// Valid records with a new id. Fields of `overrides` replace the defaults.

import { randomUUID } from "node:crypto";

import { convertAmount } from "@/features/budget/conversion";
import type { Destination } from "@/shared/api/types";
import type { Expense, ItineraryItem, PackingItem, Trip } from "@/shared/sync/entities";

export const DEFAULT_TRIP_ID = "00000000-0000-4000-8000-000000000000";

export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: randomUUID(),
    name: "Northern Thailand",
    startDate: "2027-03-01",
    endDate: "2027-03-05",
    currency: "EUR",
    budget: null,
    destinations: [],
    ...overrides,
  };
}

export function createDestinations(
  places: [name: string, countryCode: string, lat: number, lon: number][],
): Destination[] {
  return places.map(([name, countryCode, lat, lon], order) => ({
    id: randomUUID(),
    name,
    countryCode,
    lat,
    lon,
    order,
  }));
}

export function createItineraryItem(overrides: Partial<ItineraryItem> = {}): ItineraryItem {
  return {
    id: randomUUID(),
    tripId: DEFAULT_TRIP_ID,
    date: "2027-03-01",
    time: null,
    title: "Night train",
    placeName: null,
    lat: null,
    lon: null,
    note: null,
    spotId: null,
    order: 1024,
    ...overrides,
  };
}

/** Creates one day's items in the given order. "A 09:00" is a timed item, and "U" an untimed one. */
export function createDayItems(
  descriptions: string[],
  overrides: Partial<ItineraryItem> = {},
): ItineraryItem[] {
  return descriptions.map((description, index) => {
    const [, title, time = null] = /^(.*?)(?: (\d\d:\d\d))?$/.exec(description)!;
    return createItineraryItem({ title, time, order: (index + 1) * 1024, ...overrides });
  });
}

export function createPackingItem(overrides: Partial<PackingItem> = {}): PackingItem {
  return {
    id: randomUUID(),
    tripId: DEFAULT_TRIP_ID,
    name: "Socks",
    category: "clothes",
    quantity: 1,
    packed: false,
    order: 1,
    ...overrides,
  };
}

export function createPackingItems(
  names: string[],
  overrides: Partial<PackingItem> = {},
): PackingItem[] {
  return names.map((name, order) => createPackingItem({ name, order, ...overrides }));
}

export function createExpense(overrides: Partial<Expense> = {}): Expense {
  const { amount = "10.00", rate = "1" } = overrides;
  return {
    id: randomUUID(),
    tripId: DEFAULT_TRIP_ID,
    amount,
    currency: "EUR",
    rate,
    tripCurrency: "EUR",
    amountInTripCurrency: convertAmount(amount, rate)!,
    category: "food",
    date: "2027-03-01",
    note: null,
    createdAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}
