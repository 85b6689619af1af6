jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", currencyCode: "GBP", decimalSeparator: "." }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
