import { getTextbox, openTab, openTrip, pressButton, signIn } from "./support/actions";
import { createMousePointer } from "./support/drag";
import { expect, test } from "./support/fixtures";
import { uploadRecords } from "../dev/demo/apiAccount";
import { createPackingItems, createTrip } from "../dev/demo/factories";

test.beforeEach(async ({ page, account }) => {
  const trip = createTrip({ name: "Thailand" });
  await uploadRecords(account, "trip", [trip, createTrip({ name: "Peru" })]);
  await uploadRecords(
    account,
    "packingItem",
    createPackingItems(["Socks", "Hat", "Shirt", "Shorts"], { tripId: trip.id }),
  );
  await signIn(page, account);
  await openTrip(page, "Thailand");
  await openTab(page, "Packing");
});

test("checking 2 of 4 items shows 2/4, also after a restart", async ({ page }) => {
  await page.getByRole("checkbox", { name: "Socks" }).click();
  await page.getByRole("checkbox", { name: "Hat" }).click();
  await expect(page.getByText("2/4 packed")).toBeVisible();
  // The Dashboard reads SQLite, so its count shows that both checks are stored.
  await pressButton(page, "Back");
  await expect(page.getByLabel("Packed 2/4")).toBeVisible();

  await page.reload();
  await openTrip(page, "Thailand");
  await openTab(page, "Packing");

  await expect(page.getByText("2/4 packed")).toBeVisible();
});

test("inline add keeps the focus for the next item", async ({ page }) => {
  await getTextbox(page, "Add an item").click();
  await page.keyboard.type("Belt\nScarf\n");
  await expect(page.getByRole("checkbox", { name: /^(Belt|Scarf)$/ })).toHaveCount(2);
  await expect(getTextbox(page, "Add an item")).toBeFocused();
});

test.describe("after a swipe and Delete", () => {
  test.beforeEach(async ({ page }) => {
    await createMousePointer(page).swipeFrom(
      page.getByRole("checkbox", { name: "Hat" }),
      -110,
      "x",
    );
    await pressButton(page, "Delete");
  });

  test("the item is deleted", async ({ page }) => {
    await expect(page.getByText("0/3 packed")).toBeVisible();
  });

  test("Undo restores the item", async ({ page }) => {
    await pressButton(page, "Undo");
    await expect(page.getByText("0/4 packed")).toBeVisible();
  });

  test("no recycled row stays disabled by the swipe", async ({ page }) => {
    await pressButton(page, "Undo");
    await expect(page.getByRole("checkbox", { disabled: false })).toHaveCount(4);
  });
});

test.describe("Copy from trip", () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole("checkbox", { name: "Socks" }).click();
    await pressButton(page, "Back");
    await openTrip(page, "Peru");
    await openTab(page, "Packing");
    await pressButton(page, "Copy from trip");
    await pressButton(page, /^Thailand/);
  });

  test("copies every item, unchecked", async ({ page }) => {
    await expect(page.getByRole("checkbox", { checked: false })).toHaveCount(4);
  });

  test("keeps an edited copy when the source trip is deleted", async ({ page }) => {
    await page.getByRole("checkbox", { name: "Hat" }).click();
    await pressButton(page, "Back");
    await openTrip(page, "Thailand");
    await pressButton(page, "Edit trip");
    await pressButton(page, "Delete");
    await pressButton(page, "Delete trip");

    await expect(page.getByTestId("trip-row")).toHaveText([/Peru.*1\/4/]);
  });
});
