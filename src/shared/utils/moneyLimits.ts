export const MAX_AMOUNT = "9999999999.99";
export const AMOUNT_DECIMAL_PLACES = 2;
export const RATE_DECIMAL_PLACES = 12;
