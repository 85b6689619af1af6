import { Big } from "big.js";

import { hasMinorUnits } from "./currencies";
import { DEVICE_LOCALE } from "./locale";

// Constructing a formatter is slow on phones.
const formattersByOptions = new Map<string, Intl.NumberFormat>();

function formatNumber(amount: Big, currency: string, options: Intl.NumberFormatOptions): string {
  const fractionDigits = !hasMinorUnits(currency) && amount.round().eq(amount) ? 0 : 2;
  const allOptions = {
    ...options,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  };
  const key = JSON.stringify(allOptions);
  const formatter =
    formattersByOptions.get(key) ?? new Intl.NumberFormat(DEVICE_LOCALE.languageTag, allOptions);
  formattersByOptions.set(key, formatter);
  // The conversion is exact for up to 15 significant digits, and no arithmetic follows it.
  return (amount.lt(0) ? "−" : "") + formatter.format(amount.abs().toNumber());
}

/** "€12.50" */
export function formatMoney(amount: Big | string, currency: string): string {
  return formatNumber(new Big(amount), currency, { style: "currency", currency });
}

/** "80.00 THB" */
export function formatMoneyWithCode(amount: Big | string, currency: string): string {
  return `${formatNumber(new Big(amount), currency, {})} ${currency}`;
}

/** Formats a decimal string for editing: the device's separator, and no grouping. */
export function formatDecimalInput(value: string, currency?: string): string {
  const text =
    currency === undefined || hasMinorUnits(currency) ? value : value.replace(/\.00$/, "");
  return text.replace(".", DEVICE_LOCALE.decimalSeparator ?? ".");
}
