import { useState } from 'react';

/** Returns `value`, or while `isFrozen` the last value from before that. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) setFrozenValue(value);
  return frozenValue;
}
