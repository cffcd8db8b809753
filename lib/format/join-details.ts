/** `Harbor Dental Group · WO 48213`, without the absent parts. */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
