import seedrandom from "seedrandom";

export function createRandom(seed: number) {
  const getFraction = seedrandom(String(seed));
  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[getInteger(0, elements.length - 1)] as Element,
  };
}

export type Random = ReturnType<typeof createRandom>;
