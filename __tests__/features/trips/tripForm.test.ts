import { suggestTripName } from "@/features/trips/destinationNames";
import { pickEditedFields } from "@/features/trips/tripChanges";
import { getDateRangeError } from "@/features/trips/tripFormSchema";

import { createTrip } from "../../../dev/demo/factories";

it.each([
  ["2027-01-01", undefined],
  ["2027-12-31", undefined],
  ["2028-01-01", "A trip can be at most 365 days. This one is 366."],
  ["2026-12-31", "The trip can't end before it starts."],
])("for a trip from 2027-01-01 to %s, the date error is %j", (endDate, expected) => {
  expect(getDateRangeError("2027-01-01", endDate)).toBe(expected);
});

it.each([
  [[], ""],
  [["Pai"], "Pai"],
  [["Chiang Mai", "Pai", "Chiang Mai"], "Chiang Mai and Pai"],
  [["Chiang Mai", "Pai", "Hội An"], "Chiang Mai to Hội An"],
  [["x".repeat(100)], "x".repeat(60)],
])("suggests for %j the name %j", (names, expected) => {
  expect(suggestTripName(names.map((name) => ({ name })))).toBe(expected);
});

it("writes both dates when one was edited, so that a merge cannot invert the range", () => {
  const trip = createTrip();
  expect(pickEditedFields(trip, { ...trip, endDate: "2027-03-03" })).toEqual({
    startDate: "2027-03-01",
    endDate: "2027-03-03",
  });
});
