import type { ReactElement } from "react";
import { type Control, useController, useFormState, useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { TEXT_STYLES } from "@/shared/theme/typography";
import { CurrencySheet } from "@/shared/ui/form/CurrencySheet";
import { FieldRow } from "@/shared/ui/form/Field";
import { LabelledInput, TextField } from "@/shared/ui/form/TextField";
import { Icon } from "@/shared/ui/Icon";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Text } from "@/shared/ui/Text";
import { formatDecimalInput } from "@/shared/utils/formatMoney";

import { describeRate } from "./describeRate";
import {
  type ExpenseFormOutput,
  type ExpenseFormValues,
  parseMoneyFields,
} from "./expenseFormSchema";
import { toRateConversion } from "./expenseFormValues";
import type { RatesByCurrency } from "./queries";

const MAX_LARGE_AMOUNT_LENGTH = 8;

type Props = {
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
  lastRates: RatesByCurrency;
};

export function AmountField({
  control,
  lastRates,
  suggestedCodes,
  autoFocus,
}: Props & { suggestedCodes: string[]; autoFocus: boolean }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { defaultValues } = useFormState({ control });
  const amount = useWatch({ control, name: "amount" });
  const { field: currency } = useController({ control, name: "currency" });
  const { field: conversion } = useController({ control, name: "conversion" });

  function changeCurrency(code: string): void {
    if (code === currency.value) return;
    currency.onChange(code);
    const isInitialCurrency = code === defaultValues?.currency;
    conversion.onChange(
      isInitialCurrency ? defaultValues.conversion : toRateConversion(lastRates.get(code)),
    );
  }

  return (
    <TextField
      control={control}
      name="amount"
      label="Amount"
      placeholder="0"
      inputMode="decimal"
      autoFocus={autoFocus}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[TEXT_STYLES.amountInput, amount.length > MAX_LARGE_AMOUNT_LENGTH && { fontSize: 24 }]}
      accessory={
        <Pressable
          role="button"
          aria-label={`Currency: ${currency.value}`}
          onPress={() =>
            openOverlay(
              <CurrencySheet
                selectedCode={currency.value}
                suggestedCodes={suggestedCodes}
                onSelect={changeCurrency}
              />,
            )
          }
          className="mr-3 min-h-11 flex-row items-center gap-1.5 rounded-full border border-border px-3.5 active:bg-surface-muted"
        >
          <Text variant="bodyStrong">{currency.value}</Text>
          <Icon name="chevron-down" size={14} />
        </Pressable>
      }
    />
  );
}

export function ConversionFields({ control, lastRates }: Props): ReactElement | null {
  const [amount, currency, tripCurrency] = useWatch({
    control,
    name: ["amount", "currency", "tripCurrency"],
  });
  const {
    field: { ref, value: conversion, onChange },
    formState: { isSubmitted },
  } = useController({ control, name: "conversion" });
  if (currency === tripCurrency) return null;

  const parsed = parseMoneyFields({ amount, currency, tripCurrency, conversion });
  const error = isSubmitted ? parsed.conversionError : undefined;

  function renderInput(
    name: typeof conversion.typedField,
    label: string,
    placeholder: string,
  ): ReactElement {
    const isTyped = conversion.typedField === name;
    return (
      <LabelledInput
        ref={isTyped ? ref : undefined}
        label={label}
        placeholder={placeholder}
        inputMode="decimal"
        selectTextOnFocus
        value={isTyped ? conversion.text : formatDecimalInput(parsed[name] ?? "", tripCurrency)}
        onChangeText={(text) => onChange({ typedField: name, text })}
        isInvalid={isTyped && error !== undefined}
        className="flex-1"
      />
    );
  }

  const sourceText = parsed.rate === lastRates.get(currency) ? "Your last rate. " : "";
  return (
    <View className="gap-1.5">
      <FieldRow error={error}>
        {renderInput("rate", "Rate", `${tripCurrency} per ${currency}`)}
        {renderInput("convertedAmount", `In ${tripCurrency}`, "0")}
      </FieldRow>
      {error === undefined && (
        <Text variant="secondary" color="textMuted">
          {parsed.rate
            ? sourceText + describeRate(parsed.rate, currency, tripCurrency)
            : "Fill in either one, and the other follows."}
        </Text>
      )}
    </View>
  );
}
