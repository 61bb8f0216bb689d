const MAX_CACHE_SIZE = 10_000;

/** Memoizes a function of a name. The cache is cleared when full, because every keystroke can add a key. */
export function memoizeByName<Value>(compute: (name: string) => Value): (name: string) => Value {
  const cache = new Map<string, Value>();
  return (name) => {
    const cachedValue = cache.get(name);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = compute(name);
    cache.set(name, value);
    return value;
  };
}
