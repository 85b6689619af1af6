import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { createDestinations } from "../../dev/demo/factories";
import { getTextbox, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { dragRowPast, dropRow, liftRow } from "../support/drag";
import { test, TODAY } from "../support/fixtures";
import { getItemRow, uploadItinerary } from "../support/itinerary";

test.describe("demo trip", () => {
  test.beforeEach(async ({ page, account }) => {
    await uploadDemoTrips(account, TODAY);
    await signIn(page, account);
    await pressButton(page, "Open today");
  });

  test("list and drag", async ({ page }) => {
    await captureScreen(page, "itinerary");

    await dragRowPast(getItemRow(page, "Monk's Trail hike"), getItemRow(page, "Doi Suthep temple"));
    await captureScreen(page, "itinerary-time-prompt");
    await pressButton(page, "Cancel");

    await page.getByRole("radio", { name: /^Unscheduled/ }).click();
    await page.getByRole("radio", { name: /^Day 21,/ }).click();
    const pointer = await liftRow(getItemRow(page, "Cycle to An Bàng beach"));
    await pointer.moveBy(58);
    await captureScreen(page, "itinerary-drag");
    await dropRow(page, pointer);
    await captureScreen(page, "itinerary-undo");
  });

  test("sheets", async ({ page }) => {
    await pressButton(page, /^Bangkok/);
    await captureScreen(page, "itinerary-route");
    await pressButton(page, "Close");

    await pressButton(page, "Options for Day 5");
    await captureScreen(page, "itinerary-day-menu");
    await pressButton(page, /^Move all plans/);
    await captureScreen(page, "itinerary-day-picker");
    await pressButton(page, "Close");

    await pressButton(page, /^Doi Suthep temple/);
    await captureScreen(page, "itinerary-edit");
    await pressButton(page, "Close");

    await pressButton(page, "Add plan");
    await getTextbox(page, "Title").fill("Sunday walking street");
    await pressButton(page, "Save and add another");
    await captureScreen(page, "itinerary-add-another");
  });
});

test("longest texts", async ({ page, account }) => {
  await uploadItinerary(
    account,
    {
      "Day 1": [
        `${"Overnight sleeper bus across the mountains ".repeat(2).slice(0, 80)} 22:00`,
        "วัดพระธาตุดอยสุเทพราชวรวิหาร",
        "Phở bò ở chợ Đồng Xuân rồi cà phê trứng",
        "🎒".repeat(80),
        "Ferry",
        "Market",
      ],
    },
    {
      name: "A very long year of islands, ferries and volcanoes by myself",
      startDate: TODAY,
      endDate: "2028-01-08",
      destinations: createDestinations([
        ["Auckland", "NZ", -36.85, 174.76],
        ["Nadi", "FJ", -17.8, 177.42],
        ["Apia", "WS", -13.83, -171.77],
        ["Nukuʻalofa", "TO", -21.14, -175.2],
      ]),
    },
  );
  await signIn(page, account);
  await captureScreen(page, "dashboard-long-text");
  await pressButton(page, "Open today");
  await captureScreen(page, "itinerary-long-text");
});
