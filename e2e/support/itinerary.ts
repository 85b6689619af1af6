import { expect, type Page } from "@playwright/test";

import type { Trip } from "@/shared/sync/entities";
import { addDays } from "@/shared/utils/dates";

import { getTextbox, openTrip, pressButton, signIn, waitForOverlaysToClose } from "./actions";
import { type ApiAccount, uploadRecords } from "../../dev/demo/apiAccount";
import { createDayItems, createTrip } from "../../dev/demo/factories";

/** Maps "Day 1" or "Unscheduled" to items such as "A 09:00" and "U". */
type SectionContents = Record<string, string[]>;

export async function uploadItinerary(
  account: ApiAccount,
  contents: SectionContents,
  overrides: Partial<Trip> = {},
) {
  const trip = createTrip(overrides);
  const items = Object.entries(contents).flatMap(([sectionName, descriptions]) => {
    const dayNumber = Number(sectionName.replace("Day ", ""));
    const date = sectionName === "Unscheduled" ? null : addDays(trip.startDate, dayNumber - 1);
    return createDayItems(descriptions, { tripId: trip.id, date });
  });
  await uploadRecords(account, "trip", [trip]);
  await uploadRecords(account, "itineraryItem", items);
  return trip;
}

export async function openItinerary(
  page: Page,
  account: ApiAccount,
  contents: SectionContents,
  overrides?: Partial<Trip>,
) {
  const trip = await uploadItinerary(account, contents, overrides);
  await signIn(page, account);
  await openTrip(page, trip.name);
  return trip;
}

export function getItemRow(page: Page, title: string) {
  return page.getByTestId("itinerary-item").filter({ has: page.getByText(title, { exact: true }) });
}

export function getSectionHeader(page: Page, name: string) {
  return page
    .getByTestId("itinerary-header")
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** Returns the titles of the mounted items by section. */
function readSections(page: Page) {
  return page
    .locator("[data-testid=itinerary-header], [data-testid=itinerary-item]")
    .evaluateAll((rows) => {
      const sections: SectionContents = {};
      let titles: string[] = [];
      for (const row of rows) {
        const heading = row.querySelector("[role=heading]");
        if (heading) titles = sections[heading.textContent] = [];
        else titles.push(row.querySelector("[aria-label]")!.ariaLabel!.split(", ")[0]!);
      }
      return sections;
    });
}

export async function expectSections(page: Page, expected: SectionContents) {
  await expect.poll(() => readSections(page)).toMatchObject(expected);
}

export async function chooseTime(page: Page, time: string) {
  await page.getByRole("radio", { name: `Hour ${time.slice(0, 2)}` }).click();
  await page.getByRole("radio", { name: `Minute ${time.slice(3)}` }).click();
  await pressButton(page, "Done");
}

export async function addItem(page: Page, sectionName: string, title: string, time?: string) {
  await pressButton(page, `Add to ${sectionName}`);
  await getTextbox(page, "Title").fill(title);
  if (time) {
    await pressButton(page, /^Time:/);
    await chooseTime(page, time);
  }
  await pressButton(page, "Save");
  await waitForOverlaysToClose(page);
}
