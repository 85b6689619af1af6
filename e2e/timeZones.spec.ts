import { openTrip, pressButton, setDateField, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  addItem,
  expectSections,
  getItemRow,
  getSectionHeader,
  openItinerary,
} from "./support/itinerary";

for (const timezoneId of ["Asia/Bangkok", "America/New_York"]) {
  test.describe(`in ${timezoneId} with a 12-hour locale`, () => {
    test.use({ timezoneId, locale: "en-US" });

    test("an item keeps its date and time", async ({ page, account }) => {
      await openItinerary(page, account, { "Day 2": ["A 09:00"] });
      await expect(getSectionHeader(page, "Day 2")).toContainText("Tue, Mar 2");
      await expect(getItemRow(page, "A")).toContainText(/9:00\sAM/);
    });
  });
}

test.describe("in Bangkok at 00:30", () => {
  test.use({ timezoneId: "Asia/Bangkok" });
  test.beforeEach(({ context }) => context.clock.setSystemTime("2027-01-09T00:30:00+07:00"));

  test("choosing 1 March stores 2027-03-01", async ({ page, account }) => {
    const trip = await openItinerary(page, account, {}, { startDate: "2027-03-02" });
    await pressButton(page, "Edit trip");
    await setDateField(page, "Start date", "1 March 2027");
    await pressButton(page, "Save");
    await expect
      .poll(() => account.api.sendRequest({ method: "GET", url: `/trips/${trip.id}` }))
      .toMatchObject({ startDate: "2027-03-01" });
  });

  test("a new item has the same date and time in New York", async ({ browser, page, account }) => {
    const trip = await openItinerary(page, account, {});
    await addItem(page, "Day 2", "A", "09:00");

    const newYorkPage = await browser.newPage({ timezoneId: "America/New_York" });
    await signIn(newYorkPage, account);
    await openTrip(newYorkPage, trip.name);
    await expectSections(newYorkPage, { "Day 2": ["A"] });
    await expect(getItemRow(newYorkPage, "A")).toContainText("09:00");
    await newYorkPage.close();
  });
});
