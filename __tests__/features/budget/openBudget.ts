import { screen } from "@testing-library/react-native";

import type { Expense, Trip } from "@/shared/sync/entities";

import { createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import { openFirstTrip, openTab, renderSignedInApp } from "../../support/renderApp";

export const THB_FIELDS = { amount: "1000.00", currency: "THB", rate: "0.026" };

export async function openBudget(expenses: Expense[] = [], overrides: Partial<Trip> = {}) {
  const device = await renderSignedInApp({
    trip: [createTrip({ id: DEFAULT_TRIP_ID, ...overrides })],
    expense: expenses,
  });
  await openFirstTrip();
  await openTab("Budget");
  return device;
}

export const getHeadlineAmount = () => screen.getByTestId("headline-amount");
