/** Computes once for each argument, or for each key where `keyOf` gives one. */
export function memoise<Argument, Result>(
  compute: (argument: Argument) => Result,
  keyOf: (argument: Argument) => unknown = argument => argument,
): (argument: Argument) => Result {
  const results = new Map<unknown, Result>();
  return argument => {
    const key = keyOf(argument);
    if (!results.has(key)) results.set(key, compute(argument));
    return results.get(key) as Result;
  };
}
