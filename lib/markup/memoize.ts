/** Caches `compute` for each immutable argument, until that argument is garbage collected. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const cachedResult = results.get(argument);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(argument);
    results.set(argument, result);
    return result;
  };
}
