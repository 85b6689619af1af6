import type { Expense, Trip } from "@/shared/sync/entities";
import { addDays } from "@/shared/utils/dates";

import type { DemoTrips } from "./demoTrips";
import { createExpense } from "./factories";

const RATES_TO_EUR = { EUR: "1", THB: "0.026", PEN: "0.245" };

type ExpenseDescription = [
  dayNumber: number,
  category: Expense["category"],
  amount: string,
  currency: keyof typeof RATES_TO_EUR,
  note: string,
];

const ONGOING_TRIP_EXPENSES: ExpenseDescription[] = [
  [1, "stay", "32.00", "EUR", "Bangkok dorm, 2 nights"],
  [1, "shopping", "349.00", "THB", "SIM card"],
  [2, "activities", "300.00", "THB", "Wat Pho"],
  [2, "food", "820.00", "THB", "Chinatown street food"],
  [3, "transport", "1650.00", "THB", "Night train"],
  [3, "food", "540.00", "THB", "Snacks for the train"],
  [4, "stay", "46.00", "EUR", "Guesthouse, 3 nights"],
  [4, "food", "420.00", "THB", "Night market"],
  [4, "activities", "1000.00", "THB", "Cooking class"],
  [5, "transport", "50.00", "THB", "Songthaew"],
  [5, "food", "80.00", "THB", "Mango sticky rice"],
];

const PAST_TRIP_EXPENSES: ExpenseDescription[] = [
  [1, "stay", "1450.00", "PEN", "Hostels"],
  [3, "transport", "189.00", "EUR", "Bus pass"],
  [14, "activities", "1680.00", "PEN", "Salkantay trek"],
  [20, "food", "760.00", "PEN", "Markets"],
];

function createTripExpenses(trip: Trip, descriptions: ExpenseDescription[]): Expense[] {
  return descriptions.map(([dayNumber, category, amount, currency, note], index) =>
    createExpense({
      tripId: trip.id,
      date: addDays(trip.startDate, dayNumber - 1),
      category,
      amount,
      currency,
      rate: RATES_TO_EUR[currency],
      note,
      createdAt: new Date(Date.parse(trip.startDate) + index).toISOString(),
    }),
  );
}

export function createDemoExpenses({ ongoing, past }: DemoTrips): Expense[] {
  return [
    ...createTripExpenses(ongoing, ONGOING_TRIP_EXPENSES),
    ...createTripExpenses(past, PAST_TRIP_EXPENSES),
  ];
}
