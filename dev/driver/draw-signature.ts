import { SAMPLE_SIGNATURE_STROKES } from '@/dev/signature-strokes';
import type { Point } from '@/lib/geometry/types';
import { PAD_SIZE } from '@/lib/signature/signature-geometry';

import type { Preview } from './open-preview';

/** Draws on the pad of Sign & export with real touches. `strokes` are in the pad's space. */
export async function drawSignature(
  { page, touch }: Preview,
  strokes: readonly Point[][] = SAMPLE_SIGNATURE_STROKES,
): Promise<void> {
  const pad = page.getByLabel('Signature pad');
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  // A trial hover waits until the pad is still and uncovered.
  await pad.hover({ trial: true });
  const bounds = await pad.boundingBox();
  if (!bounds) throw new Error('the signature pad is not visible');
  const scale = bounds.width / PAD_SIZE.width;
  for (const stroke of strokes) {
    await touch.stroke(stroke.map(({ x, y }) => ({ x: bounds.x + x * scale, y: bounds.y + y * scale })));
  }
}

/** On Sign & export: types the signer's name, signs and presses Generate PDF. */
export async function signAndGenerate(preview: Preview): Promise<void> {
  await preview.getControl('Signer name').fill('Dana Reyes');
  await drawSignature(preview);
  await preview.tapControl('Generate PDF');
}
