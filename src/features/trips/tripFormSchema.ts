import { z } from "zod";

import type { Destination } from "@/shared/api/types";
import type { Trip } from "@/shared/sync/entities";
import { countDays } from "@/shared/utils/dates";
import { formatDecimalInput } from "@/shared/utils/formatMoney";
import { parseDecimalInput } from "@/shared/utils/parseDecimalInput";
import { createTextSchema } from "@/shared/utils/text";
import { MAX_TRIP_DAYS } from "@/shared/utils/tripDates";

export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_DESTINATION_COUNT = 200;

/** A date that has not been chosen is an empty string, and causes no range error. */
export function getDateRangeError(startDate: string, endDate: string): string | undefined {
  if (startDate === "" || endDate === "") return undefined;
  const dayCount = countDays({ startDate, endDate });
  if (dayCount < 1) return "The trip can't end before it starts.";
  if (dayCount > MAX_TRIP_DAYS) {
    return `A trip can be at most ${MAX_TRIP_DAYS} days. This one is ${dayCount}.`;
  }
  return undefined;
}

function parseBudget({ budget, currency }: { budget: string; currency: string }): {
  value?: string;
  error?: string;
} {
  return budget === "" ? {} : parseDecimalInput(budget, { kind: "amount", currency });
}

export const tripFormSchema = z
  .object({
    name: createTextSchema(MAX_TRIP_NAME_LENGTH).min(1, "Give your trip a name."),
    startDate: z.string().min(1, "Choose a start date."),
    endDate: z.string().min(1, "Choose an end date."),
    currency: z.string(),
    budget: z.string().trim(),
    destinations: z.custom<Destination[]>(),
  })
  .superRefine((values, context) => {
    const errors = {
      endDate: getDateRangeError(values.startDate, values.endDate),
      budget: parseBudget(values).error,
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: "custom", path: [field], message });
    }
  })
  .transform((values) => ({ ...values, budget: parseBudget(values).value ?? null }));

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFields = z.output<typeof tripFormSchema>;

export function createEmptyFormValues(currency: string): TripFormValues {
  return { name: "", startDate: "", endDate: "", currency, budget: "", destinations: [] };
}

export function toFormValues({
  name,
  startDate,
  endDate,
  currency,
  budget,
  destinations,
}: Trip): TripFormValues {
  return {
    name,
    startDate,
    endDate,
    currency,
    destinations,
    budget: formatDecimalInput(budget ?? "", currency),
  };
}
