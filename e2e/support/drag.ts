// Drags with real mouse or touch input.

import { expect, type Locator, type Page } from "@playwright/test";

import { waitForFrames, waitForOverlayTransitions } from "./actions";

const PIXELS_PER_STEP = 16;

type Point = { x: number; y: number };
type InputDevice = Record<"press" | "move" | "release", (point: Point) => Promise<unknown>>;

/** Waits without Playwright's actionability retries, which scroll the list. */
async function getStableBox(target: Locator) {
  await waitForOverlayTransitions(target.page());
  await expect(target).toBeInViewport();
  await (await target.elementHandle())!.waitForElementState("stable");
  return (await target.boundingBox())!;
}

/** A pointer that moves in small steps, as a finger does. */
function createPointer(page: Page, device: InputDevice) {
  let point = { x: 0, y: 0 };
  return {
    async pressOn(target: Locator) {
      const box = await getStableBox(target);
      point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      await device.press(point);
    },
    async moveBy(distance: number, axis: keyof Point = "y") {
      const stepCount = Math.ceil(Math.abs(distance) / PIXELS_PER_STEP);
      for (let step = 0; step < stepCount; step++) {
        point = { ...point, [axis]: point[axis] + distance / stepCount };
        await device.move(point);
        await waitForFrames(page, 1);
      }
      await waitForFrames(page, 4);
    },
    release: () => device.release(point),
    async swipeFrom(target: Locator, distance: number, axis?: keyof Point) {
      await this.pressOn(target);
      await this.moveBy(distance, axis);
      await this.release();
    },
  };
}

export type Pointer = ReturnType<typeof createPointer>;

export function createMousePointer(page: Page) {
  return createPointer(page, {
    press: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    release: () => page.mouse.up(),
  });
}

export async function createTouchPointer(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouchEvent = (type: "touchStart" | "touchMove" | "touchEnd", touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return createPointer(page, {
    press: (point) => sendTouchEvent("touchStart", [point]),
    move: (point) => sendTouchEvent("touchMove", [point]),
    release: () => sendTouchEvent("touchEnd", []),
  });
}

export async function liftRow(row: Locator, pointer = createMousePointer(row.page())) {
  await pointer.pressOn(row.getByTestId("drag-handle"));
  await expect(row.page().getByTestId("drop-placeholder")).toBeAttached();
  return pointer;
}

export async function dropRow(page: Page, pointer: Pointer) {
  await pointer.release();
  await expect(page.getByTestId("drop-placeholder")).not.toBeAttached();
}

/** Returns how far `row` must move for its leading edge to cover most of `target`. */
export async function measureDistancePast(row: Locator, target: Locator) {
  const rowBox = await getStableBox(row);
  const targetBox = await getStableBox(target);
  return targetBox.y > rowBox.y
    ? targetBox.y + targetBox.height - (rowBox.y + rowBox.height)
    : targetBox.y - rowBox.y;
}

/** Moves a lifted `row` by `distance`, correcting for the movement that activates the gesture. */
export async function moveLiftedRow(row: Locator, pointer: Pointer, distance: number) {
  const expectedTop = (await row.boundingBox())!.y + distance;
  await pointer.moveBy(distance);
  await pointer.moveBy(expectedTop - (await row.boundingBox())!.y);
}

/** Drags `row` to just below a `target` that is below it, or just above one that is above it. */
export async function dragRowPast(row: Locator, target: Locator, pointer?: Pointer) {
  const distance = await measureDistancePast(row, target);
  const activePointer = await liftRow(row, pointer);
  await moveLiftedRow(row, activePointer, distance);
  await dropRow(row.page(), activePointer);
}
