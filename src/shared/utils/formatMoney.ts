import { DEVICE_LOCALE } from "./locale";

/** Formats a decimal string for editing: no grouping, and no ".00". */
export function formatDecimalInput(value: string): string {
  return value.replace(/\.00$/, "").replace(".", DEVICE_LOCALE.decimalSeparator ?? ".");
}
