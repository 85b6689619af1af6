import { formatDecimalInput, formatMoney } from "@/shared/utils/formatMoney";

jest.mock("@/shared/utils/locale", () => ({
  DEVICE_LOCALE: { languageTag: "de-DE", decimalSeparator: "," },
}));

it("displays an amount in the device's locale", () => {
  expect(formatMoney("1234.50", "EUR")).toBe("1.234,50\u00A0€");
});

it("prefills an input with the device's decimal separator and no grouping", () => {
  expect(formatDecimalInput("1234.50", "EUR")).toBe("1234,50");
});
