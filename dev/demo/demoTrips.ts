import { randomUUID } from "node:crypto";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { addDays } from "@/shared/utils/dates";

import { createDestinations, createItineraryItem, createTrip } from "./factories";

export type DemoTrips = { ongoing: Trip; upcoming: Trip; past: Trip };

type ItemDescription = [
  dayNumber: number | null,
  time: string | null,
  title: string,
  placeName?: string,
  note?: string,
];

const ITEM_DESCRIPTIONS: Record<keyof DemoTrips, ItemDescription[]> = {
  ongoing: [
    [1, "14:20", "Land in Bangkok", "Suvarnabhumi Airport", "Rail link to Phaya Thai"],
    [1, null, "Buy a SIM card"],
    [2, "08:30", "Wat Pho before the crowds", "Wat Pho"],
    [2, "18:00", "Street food in Chinatown", "Yaowarat Road"],
    [3, "18:40", "Night train north", "Krung Thep Aphiwat", "Car 7, lower berth"],
    [4, null, "Old city temples", "Chiang Mai"],
    [5, "07:00", "Monk's Trail hike", "Wat Pha Lat"],
    [5, "10:30", "Doi Suthep temple", "Doi Suthep", "Cover knees and shoulders"],
    [5, null, "Pick up laundry"],
    [5, "13:00", "Khao soi lunch", "Chiang Mai"],
    [7, "08:00", "Bus to Chiang Khong", "Arcade bus station"],
    [8, "07:30", "Cross into Laos", "Friendship Bridge", "Visa: 40 USD and a photo"],
    [8, "11:00", "Slow boat to Pakbeng", "Huay Xai pier"],
    [9, "09:00", "Slow boat, day two", "Pakbeng"],
    [10, "08:30", "Kuang Si waterfalls", "Luang Prabang"],
    [10, null, "Night market"],
    [13, "17:10", "Flight to Hanoi", "Luang Prabang Airport"],
    [14, null, "Egg coffee by the lake", "Hoàn Kiếm"],
    [17, "19:20", "Sleeper to Đà Nẵng", "Hanoi station"],
    [19, "10:00", "Jacket fitting", "Hội An"],
    [21, "09:00", "Collect the jacket", "Hội An"],
    [21, null, "Cycle to An Bàng beach", "Hội An"],
    [21, "18:40", "Flight home", "Đà Nẵng"],
    [23, null, "Imperial City", "Huế"],
    [null, null, "Learn to ride a scooter"],
    [null, null, "Lao cooking class", "Luang Prabang"],
  ],
  upcoming: [
    [1, "11:45", "Arrive in Zagreb", "Zagreb bus station"],
    [1, null, "Dolac market"],
    [3, "07:30", "Plitvice Lakes", "Entrance 2", "Book the first time slot"],
    [9, "10:30", "Walking tour", "Sarajevo"],
  ],
  past: [
    [1, "19:00", "Ceviche in Barranco", "Lima"],
    [5, "16:00", "Sandboarding at sunset", "Huacachina"],
    [14, "05:00", "Start the Salkantay trek", "Cusco"],
  ],
};

/** The last digit of a trip's id selects its cover palette. */
function createTripId(paletteIndex: number): string {
  return randomUUID().slice(0, -1) + paletteIndex;
}

export function createDemoTrips(today: string): DemoTrips {
  return {
    ongoing: createTrip({
      id: createTripId(0),
      name: "Mekong by slow boat",
      startDate: addDays(today, -4),
      endDate: addDays(today, 16),
      budget: "900.00",
      destinations: createDestinations([
        ["Bangkok", "TH", 13.754, 100.5014],
        ["Chiang Mai", "TH", 18.7904, 98.9847],
        ["Luang Prabang", "LA", 19.886, 102.135],
        ["Hanoi", "VN", 21.0245, 105.8412],
        ["Hội An", "VN", 15.8794, 108.335],
      ]),
    }),
    upcoming: createTrip({
      id: createTripId(2),
      name: "Balkans by bus",
      startDate: addDays(today, 130),
      endDate: addDays(today, 147),
      budget: "750.00",
      destinations: createDestinations([
        ["Zagreb", "HR", 45.8144, 15.978],
        ["Split", "HR", 43.5089, 16.4392],
        ["Sarajevo", "BA", 43.8486, 18.3564],
        ["Kotor", "ME", 42.4207, 18.7683],
      ]),
    }),
    past: createTrip({
      id: createTripId(1),
      name: "Lima to La Paz",
      startDate: addDays(today, -240),
      endDate: addDays(today, -213),
      budget: "1200.00",
      destinations: createDestinations([
        ["Lima", "PE", -12.0432, -77.0282],
        ["Huacachina", "PE", -14.0875, -75.7633],
        ["Cusco", "PE", -13.5226, -71.9673],
        ["La Paz", "BO", -16.5, -68.15],
      ]),
    }),
  };
}

export function createDemoItineraryItems(trips: DemoTrips): ItineraryItem[] {
  return Object.entries(trips).flatMap(([state, trip]) =>
    ITEM_DESCRIPTIONS[state as keyof DemoTrips].map(
      ([dayNumber, time, title, placeName = null, note = null], index) =>
        createItineraryItem({
          tripId: trip.id,
          date: dayNumber === null ? null : addDays(trip.startDate, dayNumber - 1),
          time,
          title,
          placeName,
          note,
          order: (index + 1) * 1024,
        }),
    ),
  );
}
