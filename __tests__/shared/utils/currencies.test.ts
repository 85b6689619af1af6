import { getCurrencyOrDefault, listCurrencies, searchCurrencies } from "@/shared/utils/currencies";

it.each([
  [" thb ", "THB"],
  ["baht", "THB"],
  ["Laos", "LAK"],
  ["vietnamese đồng", "VND"],
  ["all", "ALL"],
])("ranks first for %j the currency %s", (query, expectedCode) => {
  expect(searchCurrencies(listCurrencies(), query)[0]?.code).toBe(expectedCode);
});

it("omits codes that no country uses", () => {
  expect(listCurrencies().map(({ code }) => code)).not.toContain("XAU");
});

it.each([null, "", "ZZZ", "ANG"])("uses EUR for the device currency %j", (code) => {
  expect(getCurrencyOrDefault(code)).toBe("EUR");
});
