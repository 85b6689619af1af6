import { Big } from "big.js";

import { hasMinorUnits } from "./currencies";
import { DEVICE_LOCALE } from "./locale";
import { AMOUNT_DECIMAL_PLACES, MAX_AMOUNT, RATE_DECIMAL_PLACES } from "./moneyLimits";

/** For a rate, `currency` is the currency that it converts to. */
type DecimalInputOptions = { kind: "amount" | "rate"; currency: string };

/** `value` is a plain decimal string. `error` is the text to show beside the field. */
export type DecimalInputResult =
  { value: string; error?: never } | { value?: never; error: string };

const NOT_A_NUMBER = { error: "Use digits only, such as 12.50." };
/** The digit zero in Arabic-Indic, Persian, Devanagari, Bengali and Thai numerals. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
/** An integer in groups of three digits, or in the Indian style (1,25,000), with one separator. */
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}([.,])(?:\d{3}\1)*|[1-9]\d?,(?:\d{2},)+)\d{3}$/;

/** One separator before three digits, as in 50.000, is either grouping or a decimal point. */
const AMBIGUOUS_NUMBER = /^[1-9]\d*[.,]\d{3}$/;

/** Parses a positive number that was typed with a comma or a dot as the decimal separator. */
export function parseDecimalInput(input: string, options: DecimalInputOptions): DecimalInputResult {
  const text = normalizeNumberText(input);
  if (/^[-−][\d.,]+$/.test(text)) return { error: "Enter a number above 0." };
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) return NOT_A_NUMBER;
  const result = removeGrouping(text, options);
  return result.value === undefined ? result : checkRange(new Big(result.value), options);
}

/** Converts digits of other scripts to ASCII, and removes spaces and apostrophes. */
export function normalizeNumberText(input: string): string {
  return input
    .normalize("NFKC")
    .replace(/[\s'’٬]/g, "")
    .replace(/٫/g, ".")
    .replace(/[^\d.,]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    });
}

function removeGrouping(text: string, options: DecimalInputOptions): DecimalInputResult {
  const digits = text.replace(/[.,]/g, "");
  const separatorCount = text.length - digits.length;
  if (separatorCount === 0) return { value: text };

  if (separatorCount > 1 && GROUPED_INTEGER.test(text)) return { value: digits };
  if (AMBIGUOUS_NUMBER.test(text)) return resolveSeparator(text, options);

  const separatorIndex = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const integerPart = text.slice(0, separatorIndex);
  const hasValidGrouping =
    GROUPED_INTEGER.test(integerPart) && !integerPart.includes(text.charAt(separatorIndex));
  if (separatorCount > 1 && !hasValidGrouping) {
    return { error: "Check the commas and dots. Type it like 1250.50." };
  }
  return { value: `${integerPart.replace(/[.,]/g, "")}.${text.slice(separatorIndex + 1)}` };
}

/** `text` matches `AMBIGUOUS_NUMBER`. */
function resolveSeparator(
  text: string,
  { kind, currency }: DecimalInputOptions,
): DecimalInputResult {
  const replaceSeparator = (separator: string): string => text.replace(/[.,]/, separator);
  const createError = (alternative: string): DecimalInputResult => ({
    error: `“${text}” could mean two things. Type ${replaceSeparator("")}, or ${alternative}.`,
  });
  if (kind === "amount") {
    return hasMinorUnits(currency)
      ? createError("use at most 2 decimals")
      : { value: replaceSeparator("") };
  }

  // A rate to a currency such as VND can be in the thousands, and so be typed with grouping.
  const localDecimal = replaceSeparator(DEVICE_LOCALE.decimalSeparator ?? ".");
  const isDecimal = hasMinorUnits(currency) || text === localDecimal;
  return isDecimal ? { value: replaceSeparator(".") } : createError(localDecimal);
}

function checkRange(value: Big, { kind }: DecimalInputOptions): DecimalInputResult {
  const maxDecimalPlaces = kind === "amount" ? AMOUNT_DECIMAL_PLACES : RATE_DECIMAL_PLACES;
  if (value.eq(0)) return { error: "Enter a number above 0." };
  if (!value.round(maxDecimalPlaces).eq(value)) {
    return { error: `Use at most ${maxDecimalPlaces} decimals.` };
  }
  if (value.gt(MAX_AMOUNT)) return { error: "Enter a number below 10 billion." };
  return { value: kind === "amount" ? value.toFixed(AMOUNT_DECIMAL_PLACES) : value.toFixed() };
}
