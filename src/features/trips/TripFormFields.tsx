import type { ReactElement } from "react";
import { useController, type UseFormReturn, useFormState, useWatch } from "react-hook-form";

import type { Destination } from "@/shared/api/types";
import { getTripPalette } from "@/shared/theme/colors";
import { Banner } from "@/shared/ui/Banner";
import { DateSheet } from "@/shared/ui/calendar/DateSheet";
import { CurrencySheet } from "@/shared/ui/form/CurrencySheet";
import { FieldRow } from "@/shared/ui/form/Field";
import { PickerField } from "@/shared/ui/form/PickerField";
import { TextField } from "@/shared/ui/form/TextField";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { listCountryCurrencies } from "@/shared/utils/currencies";
import { formatDate } from "@/shared/utils/formatDates";
import { formatMoneyWithCode } from "@/shared/utils/formatMoney";
import { useToday } from "@/shared/utils/useClock";

import { suggestTripName } from "./destinationNames";
import { DestinationsField } from "./DestinationsField";
import { getDateRangeError, type TripFields, type TripFormValues } from "./tripFormSchema";

type Props = { form: UseFormReturn<TripFormValues, unknown, TripFields> };

export function RouteFields({ form, tripId }: Props & { tripId: string }): ReactElement {
  const { control, getValues, setValue } = form;
  const destinations = useWatch({ control, name: "destinations" });

  function changeDestinations(next: Destination[]): void {
    const name = getValues("name").trim();
    if (name === "" || name === suggestTripName(destinations)) {
      setValue("name", suggestTripName(next), {
        shouldDirty: true,
        shouldValidate: next.length > 0,
      });
    }
    setValue("destinations", next, { shouldDirty: true });
  }

  return (
    <>
      <DestinationsField
        destinations={destinations}
        palette={getTripPalette(tripId)}
        onChange={changeDestinations}
      />
      <TextField
        control={control}
        name="name"
        label="Trip name"
        isWrapping
        placeholder="Name it, or add a destination"
        returnKeyType="done"
      />
    </>
  );
}

export function DateFields({ form: { control } }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const { field: startField, fieldState: startState } = useController({
    control,
    name: "startDate",
  });
  const { field: endField, fieldState: endState } = useController({ control, name: "endDate" });
  const startDate = startField.value;
  const endDate = endField.value;

  const startError = startState.error?.message;
  // A range error is shown as soon as it exists, and a missing date only after Save.
  const endError = endDate === "" ? endState.error?.message : getDateRangeError(startDate, endDate);

  function renderField(
    label: string,
    { ref, value, onChange }: typeof startField | typeof endField,
    error: string | undefined,
  ): ReactElement {
    const calendar = (
      <DateSheet
        title={label}
        selectedDate={value || null}
        referenceDate={startDate || endDate || null}
        highlightedRange={{ startDate: startDate || endDate, endDate: endDate || startDate }}
        onSelect={onChange}
      />
    );
    return (
      <PickerField
        ref={ref}
        label={label}
        value={value ? formatDate(value, today) : null}
        isInvalid={error !== undefined}
        onPress={() => openOverlay(calendar)}
        className="flex-1"
      />
    );
  }

  return (
    <FieldRow
      error={startError && endError ? "Choose the start and end dates." : (startError ?? endError)}
    >
      {renderField("Start date", startField, startError)}
      {renderField("End date", endField, endError)}
    </FieldRow>
  );
}

export function MoneyFields({ form }: Props): ReactElement {
  const { control, getValues, setValue } = form;
  const { errors, defaultValues: saved } = useFormState({ control });
  const [currency, budget] = useWatch({ control, name: ["currency", "budget"] });
  const openOverlay = useOpenOverlay();

  function changeCurrency(code: string): void {
    if (code === currency) return;
    setValue("currency", code, { shouldDirty: true });
    // A saved budget is never relabelled, so another currency asks for it again.
    if (saved?.budget) {
      setValue("budget", code === saved.currency ? saved.budget : "", { shouldDirty: true });
    }
  }

  function openCurrencySheet(): void {
    const suggestedCodes = getValues("destinations").flatMap(({ countryCode }) =>
      listCountryCurrencies(countryCode),
    );
    openOverlay(
      <CurrencySheet
        selectedCode={currency}
        suggestedCodes={suggestedCodes}
        onSelect={changeCurrency}
      />,
    );
  }

  const isBudgetCleared = !!saved?.budget && currency !== saved.currency && budget === "";
  return (
    <>
      <FieldRow error={errors.budget?.message}>
        <PickerField
          label="Currency"
          value={currency}
          onPress={openCurrencySheet}
          className="flex-1"
        />
        <TextField
          control={control}
          name="budget"
          label="Budget"
          placeholder="Optional"
          inputMode="decimal"
          isErrorHidden
          className="flex-1"
        />
      </FieldRow>
      {isBudgetCleared && (
        <Banner
          tone="warning"
          message={`Your budget was ${formatMoneyWithCode(saved.budget!, saved.currency!)}. Enter it again in ${currency}.`}
        />
      )}
    </>
  );
}
