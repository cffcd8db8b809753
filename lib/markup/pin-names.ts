const PIN_NAME_PATTERN = /^pin (\d{1,4})$/i;

/** `Pin 3`: the title of a pin, and the name of the work item that is created for it. */
export function formatPinName(pinNumber: number): string {
  return `Pin ${pinNumber}`;
}

/** The number in a name from `formatPinName`, in any letter case. Undefined for any other name. */
export function parsePinName(name: string): number | undefined {
  const digits = PIN_NAME_PATTERN.exec(name)?.[1];
  return digits === undefined ? undefined : Number(digits);
}
