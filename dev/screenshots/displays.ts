import type { DeviceName } from '@/dev/devices';

/** A device and its system text size. */
export interface Display {
  name: string;
  device: DeviceName;
  fontScale: number;
}

/** In the order of capture. */
export const DISPLAYS: readonly Display[] = [
  { name: 'phone', device: 'phone', fontScale: 1 },
  { name: 'large-text', device: 'phone', fontScale: 2 },
  { name: 'small', device: 'small', fontScale: 1 },
  { name: 'small-large-text', device: 'small', fontScale: 2 },
  { name: 'tablet', device: 'tablet', fontScale: 1 },
  { name: 'landscape', device: 'landscape', fontScale: 1 },
];
