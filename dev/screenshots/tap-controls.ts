import type { Preview } from '@/dev/driver/open-preview';

export async function tapControls(preview: Preview, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await preview.tapControl(name);
}

/** A scene's `prepare` that taps each control in turn. */
export function createTapSequence(...names: (string | RegExp)[]): (preview: Preview) => Promise<void> {
  return (preview) => tapControls(preview, ...names);
}
