/**
 * True when each pair would be stored as the same JSON, in which an undefined property equals an absent one.
 * An edit shares what it leaves unchanged, so most pairs are settled by reference.
 */
export function areStoredValuesEqual(
  firstValues: readonly unknown[],
  secondValues: readonly unknown[],
): boolean {
  return firstValues.every(
    (value, index) =>
      value === secondValues[index] || JSON.stringify(value) === JSON.stringify(secondValues[index]),
  );
}
