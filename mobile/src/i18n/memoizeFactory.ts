/** Returns a function that calls `createValue` once per key. It keeps every value, so keys must be few. */
export function memoizeFactory<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
