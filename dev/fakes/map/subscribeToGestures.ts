import type { Unsubscribe } from "@/shared/device/DeviceServices";

import type { CameraMove, Point } from "./camera";

const LONG_PRESS_DURATION_MS = 500;
const DRAG_THRESHOLD_PIXELS = 6;
const WHEEL_PIXELS_PER_DOUBLING = 250;

type GestureHandlers = {
  onMove: (move: CameraMove) => void;
  onLongPress: (point: Point) => void;
};

function calculateDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function calculateMidpoint(from: Point, to: Point): Point {
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

/** One finger went from `from` to `to` while the other stayed at `pivot`. */
function calculatePinch(from: Point, to: Point, pivot: Point): CameraMove {
  return {
    from: calculateMidpoint(from, pivot),
    to: calculateMidpoint(to, pivot),
    scale: calculateDistance(to, pivot) / Math.max(calculateDistance(from, pivot), 1),
  };
}

/** Recognizes drag, pinch, wheel, double click and long press on `element`. */
export function subscribeToGestures(
  element: HTMLElement,
  { onMove, onLongPress }: GestureHandlers,
): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true, passive: false };
  const pointers = new Map<number, Point>();
  let gesture: "tap" | "drag" | "longPress" = "tap";
  let longPressTimeout: number | undefined;

  function getPoint({ clientX, clientY }: MouseEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return [clientX - left, clientY - top];
  }

  function handlePointerDown(event: PointerEvent): void {
    const point = getPoint(event);
    pointers.set(event.pointerId, point);
    window.clearTimeout(longPressTimeout);
    if (pointers.size > 1) return;
    gesture = "tap";
    longPressTimeout = window.setTimeout(() => {
      gesture = "longPress";
      pointers.clear();
      onLongPress(point);
    }, LONG_PRESS_DURATION_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    const from = pointers.get(event.pointerId);
    if (!from) return;
    const to = getPoint(event);
    if (gesture === "tap" && calculateDistance(from, to) < DRAG_THRESHOLD_PIXELS) return;
    gesture = "drag";
    window.clearTimeout(longPressTimeout);
    const pivot = [...pointers.values()].find((point) => point !== from);
    pointers.set(event.pointerId, to);
    onMove(pivot ? calculatePinch(from, to, pivot) : { from, to, scale: 1 });
  }

  function handlePointerEnd(event: PointerEvent): void {
    pointers.delete(event.pointerId);
    window.clearTimeout(longPressTimeout);
  }

  function zoomAtPointer(event: MouseEvent, scale: number): void {
    event.preventDefault();
    onMove({ from: getPoint(event), to: getPoint(event), scale });
  }

  /** A drag that starts on a marker must not press it. */
  function handleClick(event: MouseEvent): void {
    if (gesture !== "tap") event.stopPropagation();
  }

  /** The end of a long touch must not click the sheet that it opened. */
  function handleTouchEnd(event: TouchEvent): void {
    if (gesture === "longPress" && event.cancelable) event.preventDefault();
  }

  element.addEventListener("pointerdown", handlePointerDown, options);
  window.addEventListener("pointermove", handlePointerMove, options);
  window.addEventListener("pointerup", handlePointerEnd, options);
  window.addEventListener("pointercancel", handlePointerEnd, options);
  element.addEventListener("click", handleClick, options);
  element.addEventListener("touchend", handleTouchEnd, options);
  element.addEventListener("contextmenu", (event) => event.preventDefault(), options);
  element.addEventListener("dblclick", (event) => zoomAtPointer(event, 2), options);
  element.addEventListener(
    "wheel",
    (event) => zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    options,
  );
  return () => {
    controller.abort();
    window.clearTimeout(longPressTimeout);
  };
}
