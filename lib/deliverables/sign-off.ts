import { z } from 'zod';

import { MIN_SIGNATURE_POINT_COUNT } from '@/constants/limits';
import { formatMaxLengthMessage } from '@/lib/format/text-length';

export const MAX_SIGNER_NAME_LENGTH = 80;

/** What the customer enters, with the rules that block an export. Strokes are counted before smoothing. */
export const signOffSchema = z.object({
  signerName: z
    .string()
    .trim()
    .min(1, 'Enter the name of the person signing.')
    .max(MAX_SIGNER_NAME_LENGTH, formatMaxLengthMessage(MAX_SIGNER_NAME_LENGTH)),
  strokes: z
    .array(z.array(z.object({ x: z.number(), y: z.number() })))
    .min(1, { error: 'Ask the customer to sign here.', abort: true })
    .refine(
      (strokes) => strokes.flat().length >= MIN_SIGNATURE_POINT_COUNT,
      'That’s too short. Please sign in full.',
    ),
});

export type SignOff = z.infer<typeof signOffSchema>;

export const CONFIRMATION_STATEMENT = 'I confirm the work recorded in this report.';
