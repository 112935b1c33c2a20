/** Computes once for each key, so that equal inputs give the very same object. */
export function memoised<Inputs extends unknown[], Result>(
  compute: (...inputs: Inputs) => Result,
  keyOf: (...inputs: Inputs) => string = (...inputs) => inputs.join('|'),
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    const key = keyOf(...inputs);
    if (!results.has(key)) results.set(key, compute(...inputs));
    return results.get(key)!;
  };
}
