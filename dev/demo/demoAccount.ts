import { hasErrorCode } from "@/shared/api/ApiError";
import { getLocalDate } from "@/shared/utils/dates";

import { type ApiAccount, signUpAccount, uploadRecords } from "./apiAccount";
import { createDemoExpenses } from "./demoExpenses";
import { createDemoPackingItems } from "./demoPackingItems";
import { uploadDemoSpots } from "./demoSpots";
import { createDemoItineraryItems, createDemoTrips, type DemoTrips } from "./demoTrips";

export const DEMO_CREDENTIALS = { email: "demo@example.com", password: "daypack-demo" };

export async function uploadDemoTrips(account: ApiAccount, today: string): Promise<DemoTrips> {
  const trips = createDemoTrips(today);
  await uploadRecords(account, "trip", Object.values(trips));
  await uploadRecords(account, "itineraryItem", createDemoItineraryItems(trips));
  await uploadRecords(account, "packingItem", createDemoPackingItems(trips));
  await uploadRecords(account, "expense", createDemoExpenses(trips));
  return trips;
}

/** Creates the demo account and its data, unless the account exists. */
export async function ensureDemoAccount(apiUrl: string): Promise<void> {
  try {
    const account = await signUpAccount(apiUrl, DEMO_CREDENTIALS);
    await uploadDemoTrips(account, getLocalDate(Date.now()));
    await uploadDemoSpots(apiUrl);
  } catch (error) {
    if (!hasErrorCode(error, "email_taken")) throw error;
  }
}
