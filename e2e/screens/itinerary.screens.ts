import { uploadRecords } from "../../dev/demo/apiAccount";
import { uploadDemoTrips } from "../../dev/demo/demoAccount";
import { createDestinations, createItineraryItem } from "../../dev/demo/factories";
import { getButton, getTextbox, pressButton, signIn } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { dragRowPast, dropRow, liftRow } from "../support/drag";
import { TODAY } from "../support/fixtures";
import { getItemRow, openItinerary, uploadItinerary } from "../support/itinerary";
import { repeatText } from "../support/repeatText";
import { test } from "../support/screenFixtures";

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
    await captureScreen(page, "itinerary-unscheduled");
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
  });

  test("a new item", async ({ page }) => {
    await pressButton(page, "Add plan");
    await captureScreen(page, "itinerary-add");
    await pressButton(page, "Save");
    await captureScreen(page, "itinerary-add-error");

    await pressButton(page, /^Place:/);
    await page.getByRole("searchbox").fill("Chiang Dao");
    await getButton(page, /^Chiang Dao,/)
      .first()
      .waitFor();
    await captureScreen(page, "itinerary-place");
    await pressButton(page, "Close");

    await getTextbox(page, "Title").fill("Sunday walking street");
    await pressButton(page, "Save and add another");
    await captureScreen(page, "itinerary-add-another");
  });
});

test("no items", async ({ page, account }) => {
  await openItinerary(page, account, {}, { endDate: "2027-03-02" });
  await captureScreen(page, "itinerary-empty");
});

test("Thai and Vietnamese names", async ({ page, account }) => {
  await uploadItinerary(
    account,
    { "Day 1": ["น้ำตกผู้ใหญ่ที่ปิ้งไก่ 08:00", "Ẩm thực Huế ở chợ Đông Ba"] },
    {
      name: "เที่ยวปี่น้ำ, Ẩm Huế",
      destinations: createDestinations([
        ["เชียงใหม่", "TH", 18.79, 98.98],
        ["Đà Nẵng", "VN", 16.07, 108.22],
      ]),
    },
  );
  await signIn(page, account);
  await captureScreen(page, "dashboard-thai-vietnamese");
  await pressButton(page, "Open trip");
  await captureScreen(page, "itinerary-thai-vietnamese");
});

test("longest texts", async ({ page, account }) => {
  const trip = await uploadItinerary(
    account,
    {
      "Day 1": [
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
        [repeatText("The fales past the second church in Lalomanu ", 120), "WS", -14.04, -171.45],
        ["Nukuʻalofa", "TO", -21.14, -175.2],
      ]),
    },
  );
  await uploadRecords(account, "itineraryItem", [
    createItineraryItem({
      tripId: trip.id,
      date: TODAY,
      time: "22:00",
      title: repeatText("Overnight sleeper bus across the mountains ", 80),
      placeName: repeatText("Northern bus terminal, platform 12 ", 120),
      note: repeatText("Collect the ticket an hour early, and keep a jumper out. ", 500),
      order: 0,
    }),
  ]);
  await signIn(page, account);
  await captureScreen(page, "dashboard-long-text");
  await pressButton(page, "Open today");
  await captureScreen(page, "itinerary-long-text");

  await pressButton(page, /^Overnight/);
  await captureScreen(page, "itinerary-edit-long-text");
  await pressButton(page, "Delete");
  await captureScreen(page, "itinerary-undo-long-text");

  await pressButton(page, "Options for Day 1");
  await pressButton(page, /^Stay an extra day/);
  await captureScreen(page, "itinerary-day-limit");
  await pressButton(page, "OK");

  await pressButton(page, "Edit trip");
  await captureScreen(page, "editor-long-text");
});

test.describe("with a 12-hour clock", () => {
  test.use({ locale: "en-US" });

  test("list", async ({ page, account }) => {
    await uploadDemoTrips(account, TODAY);
    await signIn(page, account);
    await pressButton(page, "Open today");
    await captureScreen(page, "itinerary-12-hour");
  });
});
