import { getLocalDate, listDates } from "@/shared/utils/dates";
import { formatDateRange } from "@/shared/utils/formatDates";
import { getTripState } from "@/shared/utils/tripDates";

import { createTrip } from "../../../dev/demo/factories";

it("uses the local date just after midnight east of UTC", () => {
  setTimeZone("Asia/Bangkok");
  expect(getLocalDate(Date.parse("2027-03-01T00:30+07:00"))).toBe("2027-03-01");
});

it.each([
  ["2027-02-28T22:00", "upcoming"],
  ["2027-03-01T00:00", "ongoing"],
  ["2027-03-05T22:00", "ongoing"],
  ["2027-03-06T00:00", "past"],
])("at %s in Lima, a trip from 1 to 5 March is %s", (localTime, expectedState) => {
  setTimeZone("America/Lima");
  const today = getLocalDate(Date.parse(`${localTime}-05:00`));
  expect(getTripState(createTrip(), today)).toBe(expectedState);
});

it("lists each date once across a daylight saving change", () => {
  setTimeZone("America/New_York");
  expect(listDates({ startDate: "2027-03-13", endDate: "2027-03-16" })).toEqual([
    "2027-03-13",
    "2027-03-14",
    "2027-03-15",
    "2027-03-16",
  ]);
});

it("lists 365 dates for a whole year", () => {
  expect(listDates({ startDate: "2027-01-01", endDate: "2027-12-31" })).toHaveLength(365);
});

it.each(["Asia/Bangkok", "America/New_York"])(
  "formats a date and time unconverted in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    // The formatters read the time zone when their module loads.
    jest.resetModules();
    const { formatDateWithWeekday, formatTime } = jest.requireActual("@/shared/utils/formatDates");
    expect([formatDateWithWeekday("2027-03-02"), formatTime("09:00")]).toEqual([
      "Tue 2 Mar",
      "09:00",
    ]);
  },
);

it.each([
  ["2027-01-05", "2027-01-25", "5 – 25 Jan"],
  ["2027-05-19", "2027-06-05", "19 May – 5 Jun"],
  ["2027-03-01", "2027-03-01", "1 Mar"],
  ["2026-05-14", "2026-06-10", "14 May – 10 Jun 2026"],
  ["2027-12-20", "2028-01-04", "20 Dec 2027 – 4 Jan 2028"],
])("formats the range from %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, "2027-01-09")).toBe(expected);
});
