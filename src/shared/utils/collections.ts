/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function insertAtIndex<Element>(
  elements: readonly Element[],
  index: number,
  element: Element,
): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const others = elements.filter((_element, index) => index !== fromIndex);
  return insertAtIndex(others, toIndex, elements[fromIndex]!);
}

/** Compares by code unit, which sorts ids, dates and times identically in every locale. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

export function clampValue<Value extends number | string>(
  value: Value,
  minimum: Value,
  maximum: Value,
): Value {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** `Object.keys` for an object whose type lists all of its keys. */
export function listKeys<Key extends string>(object: Record<Key, unknown>): Key[] {
  return Object.keys(object) as Key[];
}

/** Sorts equal `order` values by id, so that every device shows the same sequence. */
export function sortByOrder<Item extends { id: string; order: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (left, right) => left.order - right.order || compareStrings(left.id, right.id),
  );
}
