// Makes a browser behave as a phone does for react-native-draggable-flatlist.

import { UIManager } from "react-native";

type MeasureCallback = (left: number, top: number, width: number, height: number) => void;

/** react-native-web's version subtracts the scroll offset, and the native one does not. */
function measureLayout(
  node: HTMLElement,
  ancestor: HTMLElement,
  _onFail: unknown,
  onSuccess: MeasureCallback,
): void {
  let left = 0;
  let top = 0;
  for (
    let element: Element | null = node;
    element instanceof HTMLElement && element !== ancestor;
    element = element.offsetParent
  ) {
    left += element.offsetLeft;
    top += element.offsetTop;
  }
  onSuccess(left, top, node.offsetWidth, node.offsetHeight);
}

/** A browser decides at touch start whether a touch scrolls, which is before a row is lifted. */
function preventScrollDuringDrag(event: TouchEvent): void {
  const list = (event.target as Element).closest("[data-testid=itinerary-list]");
  if (list && getComputedStyle(list).overflowY === "hidden" && event.cancelable) {
    event.preventDefault();
  }
}

Object.assign(UIManager, { measureLayout });
document.addEventListener("touchmove", preventScrollDuringDrag, { passive: false });
