import { uploadRecords } from "../../dev/demo/apiAccount";
import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { createPackingItems } from "../../dev/demo/factories";
import { getTextbox, openTab, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { createMousePointer } from "../support/drag";
import { TODAY } from "../support/fixtures";
import { openItinerary } from "../support/itinerary";
import { test } from "../support/screenFixtures";

test("demo trip", async ({ page, account }) => {
  await uploadDemoTrips(account, TODAY);
  await signIn(page, account);
  await pressButton(page, "Open today");
  await openTab(page, "Packing");
  await captureScreen(page, "packing");

  await pressButton(page, /^Edit Merino/);
  await captureScreen(page, "packing-edit");
  await pressButton(page, "Close");

  await pressButton(page, /^Category:/);
  await captureScreen(page, "packing-categories");
  await pressButton(page, "Close");

  await pressButton(page, "List options");
  await captureScreen(page, "packing-menu");
  await pressButton(page, /^Copy from trip/);
  await captureScreen(page, "packing-copy");
  await pressButton(page, "Close");

  const checkbox = page.getByRole("checkbox", { name: "Rain jacket" });
  await createMousePointer(page).swipeFrom(checkbox, -110, "x");
  await captureScreen(page, "packing-swipe");
  await pressButton(page, "Delete");
  await captureScreen(page, "packing-undo");
});

test("empty list and longest texts", async ({ page, account }) => {
  const trip = await openItinerary(page, account, {});
  await openTab(page, "Packing");
  await captureScreen(page, "packing-empty");
  await pressButton(page, "Copy from trip");
  await captureScreen(page, "packing-copy-empty");
  await pressButton(page, "Close");

  const names = ["Waterproof cover for the big rucksack, extra large", "กางเกงเลสำหรับใส่เข้าวัด"];
  const items = createPackingItems(names, { tripId: trip.id, quantity: 99 });
  await uploadRecords(account, "packingItem", items);
  await page.getByText("0/2 packed").waitFor();
  await getTextbox(page, "Add an item").fill(`${names[0]}, in orange`);
  await pressButton(page, "Add item");
  await captureScreen(page, "packing-long-text");

  await getTextbox(page, "Add an item").clear();
  await page.getByRole("radio", { name: "Toiletries" }).click();
  await captureScreen(page, "packing-empty-category");
});
