import type { Size } from '@/lib/geometry/types';

export interface Device {
  size: Size;
  insets: { top: number; right: number; bottom: number; left: number };
}

/** In points. */
export const DEVICES = {
  small: { size: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  landscape: { size: { width: 844, height: 390 }, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { size: { width: 820, height: 1180 }, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
