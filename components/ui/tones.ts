import type { ColorName } from '@/constants/theme';

interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** The tinted colour pairs of badges, banners and icon tiles. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
