import { assert, bigInt, constantFrom, property, string } from "fast-check";

import { parseDecimalInput } from "@/shared/utils/parseDecimalInput";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const parseAmount = (input: string, currency = "EUR") =>
  parseDecimalInput(input, { kind: "amount", currency });
const parseRate = (input: string, currency = "EUR") =>
  parseDecimalInput(input, { kind: "rate", currency });

it.each([
  ["12,50", "12.50"],
  ["12.5", "12.50"],
  [" 12 ", "12.00"],
  [",5", "0.50"],
  ["12.", "12.00"],
  ["0,500", "0.50"],
  ["1.234,50", "1234.50"],
  ["1,234.50", "1234.50"],
  ["1 234,50", "1234.50"],
  ["1'234.50", "1234.50"],
  ["1,250,000", "1250000.00"],
  ["1,25,000", "125000.00"],
  ["１２．５", "12.50"],
  ["١٢٫٥", "12.50"],
  ["9999999999.99", "9999999999.99"],
])("parses the amount %j as %s", (input, expected) => {
  expect(parseAmount(input)).toEqual({ value: expected });
});

it.each(["VND", "JPY", "IDR"])("parses 50.000 as fifty thousand in %s", (currency) => {
  expect(parseAmount("50.000", currency)).toEqual({ value: "50000.00" });
});

it("parses 1500.000, with only its last group marked, as 1,500,000 VND", () => {
  expect(parseAmount("1500.000", "VND")).toEqual({ value: "1500000.00" });
});

it("rejects 1500.000 as ambiguous in a currency with minor units", () => {
  expect(parseAmount("1500.000", "LAK").error).toMatch(/could mean two things/);
});

it("says how to type an ambiguous amount", () => {
  expect(parseAmount("1.235", "JOD")).toEqual({
    error: "“1.235” could mean two things. Type 1235, or use at most 2 decimals.",
  });
});

it.each([
  ["", /digits only/],
  [".", /digits only/],
  ["1e3", /digits only/],
  ["12 euros", /digits only/],
  ["0", /above 0/],
  ["-5", /above 0/],
  ["0.005", /at most 2 decimals/],
  ["1,2,3", /commas and dots/],
  ["1.234.5", /commas and dots/],
  ["1,234.567", /at most 2 decimals/],
  ["10000000000", /below 10 billion/],
])("rejects the amount %j with the cause", (input, expectedError) => {
  expect(parseAmount(input).error).toMatch(expectedError);
});

it.each([
  ["0,026", "0.026"],
  ["1.085", "1.085"],
  ["0.0000365", "0.0000365"],
  ["0.000000000001", "0.000000000001"],
])("parses the rate %j as %s", (input, expected) => {
  expect(parseRate(input)).toEqual({ value: expected });
});

it("says how to type the rate 27,000 to VND, which may be grouped", () => {
  expect(parseRate("27,000", "VND").error).toBe(
    "“27,000” could mean two things. Type 27000, or 27.000.",
  );
});

it("parses a rate to JPY that has the device's decimal separator", () => {
  expect(parseRate("163.125", "JPY")).toEqual({ value: "163.125" });
});

it("rejects a rate with 13 decimals", () => {
  expect(parseRate("0.0000000000001").error).toBe("Use at most 12 decimals.");
});

it("parses any amount that a locale formats with two decimals", () => {
  const locales = constantFrom(
    "en-GB",
    "de-DE",
    "fr-FR",
    "de-CH",
    "en-IN",
    "pt-BR",
    "ar-EG",
    "th-TH-u-nu-thai",
  );
  assert(
    property(bigInt({ min: 1n, max: 999_999_999_999n }), locales, (cents, locale) => {
      const expected = `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`;
      const input = Number(expected).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseAmount(input)).toEqual({ value: expected });
    }),
    PROPERTY_OPTIONS,
  );
});

it("never adds, drops or rounds a significant digit", () => {
  const getSignificantDigits = (text: string) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  assert(
    property(
      string({ unit: constantFrom(..."00123456789., ") }),
      constantFrom("EUR", "VND"),
      (input, currency) => {
        const { value } = parseAmount(input, currency);
        return value === undefined || getSignificantDigits(value) === getSignificantDigits(input);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("returns a storable amount or an error for any text", () => {
  assert(
    property(string({ unit: "binary" }), (input) => {
      const { value, error } = parseAmount(input);
      return value === undefined ? error !== "" : /^\d{1,10}\.\d\d$/.test(value);
    }),
    PROPERTY_OPTIONS,
  );
});
