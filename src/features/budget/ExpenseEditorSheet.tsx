import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { useRuntime } from "@/shared/RuntimeContext";
import type { Expense, Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { pickChangedFields, pickGroupIfChanged } from "@/shared/sync/recordChanges";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { DateSheet } from "@/shared/ui/calendar/DateSheet";
import { CategoryPicker } from "@/shared/ui/CategoryChips";
import { FormButtons } from "@/shared/ui/form/FormButtons";
import { PickerField } from "@/shared/ui/form/PickerField";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { listCountryCurrencies } from "@/shared/utils/currencies";
import { formatMoneyWithCode } from "@/shared/utils/formatMoney";
import { useToday } from "@/shared/utils/useClock";

import { EXPENSE_CATEGORIES } from "./expenseCategories";
import { formatExpenseDate, getExpenseDateRange } from "./expenseDates";
import { type ExpenseFormOutput, expenseFormSchema } from "./expenseFormSchema";
import { createEmptyFormValues, toFormValues } from "./expenseFormValues";
import { AmountField, ConversionFields } from "./ExpenseMoneyFields";
import { type RatesByCurrency, useLastRates } from "./queries";

/** Without `expense`, the sheet adds one. */
type Props = { trip: Trip; expense?: Expense };

export function ExpenseEditorSheet(props: Props): ReactElement | null {
  const expenses = useTripRecords("expense", props.trip.id);
  const lastRates = useLastRates(props.trip.currency);
  return expenses && lastRates ? (
    <ExpenseForm {...props} expenses={expenses} lastRates={lastRates} />
  ) : null;
}

function ExpenseForm({
  trip,
  expense,
  expenses,
  lastRates,
}: Props & { expenses: Expense[]; lastRates: RatesByCurrency }): ReactElement {
  const { clock } = useRuntime().services;
  const { close } = useCurrentOverlay();
  const commitChanges = useCommitChanges();
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const [defaultValues] = useState(() =>
    expense
      ? toFormValues(trip, expense, lastRates)
      : createEmptyFormValues(trip, expenses, lastRates, today),
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(expenseFormSchema), defaultValues });
  const { field: category } = useController({ control, name: "category" });
  const { field: date } = useController({ control, name: "date" });
  const suggestedCodes = [
    trip.currency,
    ...trip.destinations.flatMap(({ countryCode }) => listCountryCurrencies(countryCode)),
  ];

  function storeExpense({ money, details }: ExpenseFormOutput): Promise<boolean> {
    if (expense) {
      const fields = {
        ...pickGroupIfChanged(expense, money),
        ...pickChangedFields(expense, details),
      };
      return commitChanges([{ entity: "expense", op: "update", record: expense, fields }]);
    }
    const record = {
      ...money,
      ...details,
      id: randomUUID(),
      tripId: trip.id,
      createdAt: new Date(clock.getTime()).toISOString(),
    };
    return commitChanges(
      [{ entity: "expense", op: "create", record }],
      `Added ${formatMoneyWithCode(money.amount, money.currency)}`,
    );
  }

  const saveAndClose = handleSubmit(async (output) => {
    if (await storeExpense(output)) close();
  });

  async function deleteAndClose(record: Expense): Promise<void> {
    const message = `Deleted ${formatMoneyWithCode(record.amount, record.currency)}`;
    if (await commitChanges([{ entity: "expense", op: "delete", record }], message)) close();
  }

  function openCalendar(): void {
    openOverlay(
      <DateSheet
        title="Date"
        selectedDate={date.value}
        selectableRange={getExpenseDateRange(trip)}
        highlightedRange={trip}
        onSelect={date.onChange}
      />,
    );
  }

  return (
    <FormSheet
      title={expense ? "Edit expense" : "Add expense"}
      isDirty={isDirty}
      footer={
        <FormButtons
          onSave={saveAndClose}
          isSaveDisabled={isSubmitting}
          onDelete={expense && (() => deleteAndClose(expense))}
        />
      }
    >
      <AmountField
        control={control}
        lastRates={lastRates}
        suggestedCodes={suggestedCodes}
        autoFocus={!expense}
      />
      <ConversionFields control={control} lastRates={lastRates} />
      <CategoryPicker
        options={EXPENSE_CATEGORIES}
        value={category.value}
        onChange={category.onChange}
      />
      <PickerField
        label="Date"
        icon="calendar-outline"
        value={formatExpenseDate(date.value, today)}
        onPress={openCalendar}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        isWrapping
        returnKeyType="done"
      />
    </FormSheet>
  );
}
