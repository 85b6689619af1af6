import { Big } from "big.js";

import { hasMinorUnits } from "@/shared/utils/currencies";
import { formatMoneyWithCode } from "@/shared/utils/formatMoney";

/** States a rate in the direction that gives a number above 1, which makes an inverted one obvious. */
export function describeRate(rate: string, currency: string, tripCurrency: string): string {
  const [unitCurrency, quotedCurrency, value] = new Big(rate).gte(1)
    ? [currency, tripCurrency, new Big(rate)]
    : [tripCurrency, currency, new Big(1).div(rate)];
  const rounded = value.round(hasMinorUnits(quotedCurrency) || value.lt(100) ? 2 : 0);
  return `1 ${unitCurrency} is about ${formatMoneyWithCode(rounded, quotedCurrency)}.`;
}
