import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import type { Expense, Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { FormButtons } from "@/shared/ui/form/FormButtons";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Text } from "@/shared/ui/Text";
import { compareStrings, groupBy } from "@/shared/utils/collections";
import { formatDecimalInput } from "@/shared/utils/formatMoney";
import { parseDecimalInput } from "@/shared/utils/parseDecimalInput";
import { formatCount } from "@/shared/utils/text";

import { convertAmount, selectExpensesWithoutRate } from "./conversion";
import { describeRate } from "./describeRate";
import { CONVERSION_RANGE_ERROR } from "./expenseFormSchema";
import { type RatesByCurrency, useLastRates } from "./queries";

function createRatesSchema(
  tripCurrency: string,
): z.ZodType<Record<string, string>, Record<string, string>> {
  const rateSchema = z
    .string("Enter a rate.")
    .trim()
    .min(1)
    .transform((text, context) => {
      const { value, error } = parseDecimalInput(text, { kind: "rate", currency: tripCurrency });
      if (error) context.addIssue(error);
      return value ?? z.NEVER;
    });
  return z.record(z.string(), rateSchema);
}

/** Asks for one rate per currency, for the expenses that predate a change of the trip's currency. */
export function RateSheet({ trip }: { trip: Trip }): ReactElement | null {
  const expenses = useTripRecords("expense", trip.id);
  const lastRates = useLastRates(trip.currency);
  if (!expenses || !lastRates) return null;
  return (
    <RateForm
      tripCurrency={trip.currency}
      expenses={selectExpensesWithoutRate(expenses, trip.currency)}
      lastRates={lastRates}
    />
  );
}

type RateFormProps = { tripCurrency: string; expenses: Expense[]; lastRates: RatesByCurrency };

function RateForm({ tripCurrency, expenses, lastRates }: RateFormProps): ReactElement {
  const { close } = useCurrentOverlay();
  const commitChanges = useCommitChanges();
  const groups = [...groupBy(expenses, (expense) => expense.currency)].sort(([left], [right]) =>
    compareStrings(left, right),
  );
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty, isSubmitting },
  } = useForm<Record<string, string>>({
    resolver: zodResolver(createRatesSchema(tripCurrency)),
    defaultValues: Object.fromEntries(
      groups.map(([currency]) => [currency, formatDecimalInput(lastRates.get(currency) ?? "")]),
    ),
  });
  const typedRates = useWatch({ control });

  const saveRates = handleSubmit(async (rates) => {
    const changes: RecordChange[] = [];
    for (const record of expenses) {
      const { amount, currency } = record;
      const rate = rates[currency]!;
      const amountInTripCurrency = convertAmount(amount, rate);
      if (amountInTripCurrency === null) {
        return setError(currency, { message: CONVERSION_RANGE_ERROR });
      }
      changes.push({
        entity: "expense",
        op: "update",
        record,
        fields: { amount, currency, rate, tripCurrency, amountInTripCurrency },
      });
    }
    if (
      await commitChanges(
        changes,
        `Converted ${formatCount(changes.length, "expense")} to ${tripCurrency}`,
      )
    ) {
      close();
    }
  });

  return (
    <FormSheet
      title={`Convert to ${tripCurrency}`}
      isDirty={isDirty}
      footer={<FormButtons onSave={saveRates} isSaveDisabled={isSubmitting} />}
    >
      <Text color="textMuted">
        This trip is now in {tripCurrency}. Earlier expenses are left out of its totals until they
        have a rate.
      </Text>
      {groups.map(([currency, group], index) => {
        const { value: rate } = parseDecimalInput(typedRates[currency] ?? "", {
          kind: "rate",
          currency: tripCurrency,
        });
        return (
          <View key={currency} className="gap-1.5">
            <TextField
              control={control}
              name={currency}
              label={`1 ${currency} in ${tripCurrency}`}
              inputMode="decimal"
              autoFocus={index === 0}
            />
            <Text variant="secondary" color="textMuted">
              For {formatCount(group.length, "expense")}.{" "}
              {rate && describeRate(rate, currency, tripCurrency)}
            </Text>
          </View>
        );
      })}
    </FormSheet>
  );
}
