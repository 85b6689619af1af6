import { countries, type TCountryCode, type TCurrencyCode } from "countries-list";
import { currencies } from "countries-list/currencies";

import { compareStrings } from "./collections";
import { foldText } from "./text";

export type Currency = { code: string; name: string; symbol: string; countryNames: string[] };

const FALLBACK_CURRENCY = "EUR";

/** Every current ISO 4217 currency that a country uses, which excludes metals and test codes. */
export function listCurrencies(): Currency[] {
  return Object.entries(currencies)
    .filter(([, currency]) => !currency.withdrawn)
    .map(([code, { name, symbol }]) => ({
      code,
      name,
      symbol,
      countryNames: Object.values(countries)
        .filter((country) => country.currency.includes(code as TCurrencyCode))
        .map((country) => country.name),
    }))
    .filter((currency) => currency.countryNames.length > 0)
    .sort((left, right) => compareStrings(left.code, right.code));
}

/** Matches by code, name, symbol or country. Matches by code come first. */
export function searchCurrencies(options: readonly Currency[], query: string): Currency[] {
  const term = foldText(query);
  const hasMatchingCode = ({ code }: Currency): boolean => foldText(code).startsWith(term);
  const hasMatchingText = ({ name, symbol, countryNames }: Currency): boolean =>
    [name, symbol, ...countryNames].some((text) => foldText(text).includes(term));
  return [
    ...options.filter(hasMatchingCode),
    ...options.filter((currency) => !hasMatchingCode(currency) && hasMatchingText(currency)),
  ];
}

/** Returns `code` if it is a current currency, and EUR otherwise. */
export function getCurrencyOrDefault(code: string | null | undefined): string {
  const currency = currencies[code as TCurrencyCode];
  return code && currency && !currency.withdrawn ? code : FALLBACK_CURRENCY;
}

/** IDR has two decimals in ISO 4217, but prices never use them. */
export function hasMinorUnits(code: string): boolean {
  return code !== "IDR" && currencies[code as TCurrencyCode]?.decimals !== 0;
}

export function listCountryCurrencies(countryCode: string | null): string[] {
  return countries[countryCode as TCountryCode]?.currency ?? [];
}
