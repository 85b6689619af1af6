import { type Column, eq, max, type SQL, sql } from "drizzle-orm";

import { expenses } from "@/shared/db/schema";
import { useDerivedQuery } from "@/shared/sync/hooks";
import { groupBy } from "@/shared/utils/collections";

import type { ExpenseAmounts } from "./conversion";

/** Maps an expense currency to its rate into one trip currency. */
export type RatesByCurrency = ReadonlyMap<string, string>;

/** Sums a column of 2-decimal strings exactly, as integer hundredths: "1250e-2". */
function sumAmountColumn(column: Column): SQL<string> {
  return sql`sum(cast(replace(${column}, '.', '') as integer)) || 'e-2'`;
}

/** Returns each trip's expenses summed by currency pair, without loading them. */
export function useExpenseSumsByTrip(): Map<string, ExpenseAmounts[]> | undefined {
  return useDerivedQuery(["expenseSums"], async (executor) => {
    const { tripId, currency, tripCurrency } = expenses;
    const rows = await executor
      .select({
        tripId,
        currency,
        tripCurrency,
        amount: sumAmountColumn(expenses.amount),
        amountInTripCurrency: sumAmountColumn(expenses.amountInTripCurrency),
      })
      .from(expenses)
      .groupBy(tripId, currency, tripCurrency);
    return groupBy(rows, (row) => row.tripId);
  });
}

/** Returns the rate of the most recently created expense in each currency, from any trip. */
export function useLastRates(tripCurrency: string): RatesByCurrency | undefined {
  return useDerivedQuery(["lastRates", tripCurrency], async (executor) => {
    // With max(), SQLite takes the other columns from the row that has the maximum.
    const rows = await executor
      .select({
        currency: expenses.currency,
        rate: expenses.rate,
        createdAt: max(expenses.createdAt),
      })
      .from(expenses)
      .where(eq(expenses.tripCurrency, tripCurrency))
      .groupBy(expenses.currency);
    return new Map(rows.map(({ currency, rate }) => [currency, rate]));
  });
}
