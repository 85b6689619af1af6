import { createContext, useContext, useEffect, useState } from "react";

export const RetainedStateContext = createContext<Map<string, unknown> | null>(null);

/** `useState` whose value survives an unmount, for as long as `RetainedStateContext` is provided. */
export function useRetainedState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const valuesByKey = useContext(RetainedStateContext);
  const [value, setValue] = useState(
    valuesByKey?.has(key) ? (valuesByKey.get(key) as Value) : initialValue,
  );

  useEffect(() => {
    valuesByKey?.set(key, value);
  }, [valuesByKey, key, value]);

  return [value, setValue];
}
