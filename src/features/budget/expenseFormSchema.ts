import { z } from "zod";

import { type DecimalInputResult, parseDecimalInput } from "@/shared/utils/parseDecimalInput";
import { createTextSchema } from "@/shared/utils/text";

import { convertAmount, deriveRate } from "./conversion";
import type { ExpenseCategory } from "./expenseCategories";

export const CONVERSION_RANGE_ERROR = "That converts to an amount that's too large.";

const fieldsSchema = z.object({
  amount: z.string(),
  currency: z.string(),
  tripCurrency: z.string(),
  /** The traveller types either the rate or the converted amount. The other is derived. */
  conversion: z.object({ typedField: z.enum(["rate", "convertedAmount"]), text: z.string() }),
  category: z.custom<ExpenseCategory>(),
  date: z.string(),
  note: createTextSchema(200),
});

export type ExpenseFormValues = z.infer<typeof fieldsSchema>;

type MoneyValues = Pick<ExpenseFormValues, "amount" | "currency" | "tripCurrency" | "conversion">;

/** A value is undefined when the text that it depends on is missing or invalid. */
export type ParsedMoney = {
  amount: DecimalInputResult;
  rate?: string;
  convertedAmount?: string;
  conversionError?: string;
};

export function parseMoneyFields(values: MoneyValues): ParsedMoney {
  const amount =
    values.amount.trim() === ""
      ? { error: "Enter an amount." }
      : parseDecimalInput(values.amount, { kind: "amount", currency: values.currency });
  const { value: rate, error } = parseRate(values, amount.value);
  if (amount.value === undefined || rate === undefined) {
    return { amount, rate, conversionError: error };
  }
  const convertedAmount = convertAmount(amount.value, rate);
  return convertedAmount === null
    ? { amount, rate, conversionError: CONVERSION_RANGE_ERROR }
    : { amount, rate, convertedAmount };
}

function parseRate(
  { currency, tripCurrency, conversion }: MoneyValues,
  amount: string | undefined,
): Partial<DecimalInputResult> {
  if (currency === tripCurrency) return { value: "1" };
  if (conversion.text.trim() === "") {
    return { error: `Enter the rate, or the amount in ${tripCurrency}.` };
  }
  if (conversion.typedField === "rate") {
    return parseDecimalInput(conversion.text, { kind: "rate", currency: tripCurrency });
  }

  const converted = parseDecimalInput(conversion.text, { kind: "amount", currency: tripCurrency });
  if (converted.value === undefined || amount === undefined) return { error: converted.error };
  const rate = deriveRate(amount, converted.value);
  return rate === null ? { error: CONVERSION_RANGE_ERROR } : { value: rate };
}

export const expenseFormSchema = fieldsSchema.transform((values, context) => {
  const { amount, rate, convertedAmount, conversionError } = parseMoneyFields(values);
  if (amount.error) context.addIssue({ code: "custom", path: ["amount"], message: amount.error });
  if (conversionError) {
    context.addIssue({ code: "custom", path: ["conversion"], message: conversionError });
  }
  if (amount.value === undefined || rate === undefined || convertedAmount === undefined) {
    return z.NEVER;
  }

  const { currency, tripCurrency, category, date, note } = values;
  return {
    money: {
      amount: amount.value,
      currency,
      rate,
      tripCurrency,
      amountInTripCurrency: convertedAmount,
    },
    details: { category, date, note: note || null },
  };
});

export type ExpenseFormOutput = z.output<typeof expenseFormSchema>;
