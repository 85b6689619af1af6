import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { createSpot, reportSpot, type SpotFields } from "@/features/spots/api";
import type { Position } from "@/shared/utils/geo";

import { getButton, getTextbox, pressButton, signIn } from "./actions";
import { createAccount } from "./fixtures";
import { type ApiAccount, uploadRecords } from "../../dev/demo/apiAccount";
import { createDestinations, createTrip } from "../../dev/demo/factories";

/** Spots are visible to every account, so each test works at its own random position. */
export function createTestArea(): Position {
  return { lat: -60 * Math.random(), lon: 340 * Math.random() - 170 };
}

export function uploadSpot({ api }: ApiAccount, fields: Position & Partial<SpotFields>) {
  return createSpot(api, randomUUID(), {
    name: "Noodle stall",
    category: "food",
    description: "Six stools and one pot. Usually sold out by two.",
    priceLevel: 1,
    ...fields,
  });
}

export async function reportFromNewAccounts(spotId: string, accountCount: number) {
  for (let index = 0; index < accountCount; index++) {
    await reportSpot((await createAccount()).api, spotId, "spam");
  }
}

function getMap(page: Page) {
  return page.getByRole("group", { name: "Map", exact: true });
}

export async function openSpotsTab(page: Page) {
  await page.getByRole("tab", { name: "Spots" }).click();
  await expect(getMap(page)).toBeVisible();
}

/** Signs in with a trip whose first destination, "Base camp", is at `area`, and opens the map. */
export async function openSpotsAt(page: Page, account: ApiAccount, { lat, lon }: Position) {
  const destinations = createDestinations([["Base camp", "TH", lat, lon]]);
  await uploadRecords(account, "trip", [createTrip({ destinations })]);
  await signIn(page, account);
  await openSpotsTab(page);
}

export async function longPressMap(page: Page) {
  await getMap(page).hover({ position: { x: 110, y: 300 } });
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}

export async function simulateMapFailure(page: Page) {
  await getMap(page).dispatchEvent("loadfailure");
}

export async function dragMap(page: Page, offsetX: number) {
  await getMap(page).hover({ position: { x: 20, y: 200 } });
  const { x, y } = (await getMap(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 20 + offsetX, y + 200, { steps: 4 });
  await page.mouse.up();
}

export async function fillSpotForm(page: Page, name: string) {
  await getTextbox(page, "Name").fill(name);
  await getTextbox(page, "Description").fill("Worth the walk. Bring small notes.");
}

export async function moveMapToPlace(page: Page, query: string, resultName: RegExp) {
  await pressButton(page, /^Search places/);
  await page.getByRole("searchbox").fill(query);
  await getButton(page, resultName).first().click();
}
