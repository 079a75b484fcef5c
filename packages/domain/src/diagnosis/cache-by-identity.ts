/** Memoizes `computeValue` for an immutable argument. A result is released together with its argument. */
export function cacheByIdentity<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
