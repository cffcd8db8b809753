import type { PhotoBatch } from './add-photos';

/** `That photo wasn’t saved`, `2 of 50 photos weren’t saved` */
export function getFailureTitle({ totalCount, failures }: PhotoBatch): string {
  if (totalCount === 1) return 'That photo wasn’t saved';
  return `${failures.length} of ${totalCount} photos ${failures.length === 1 ? 'wasn’t' : 'weren’t'} saved`;
}

/** The title with the first failure's reason. Undefined when every photo was saved. */
export function summarizeFailures(batch: PhotoBatch): string | undefined {
  const [failure] = batch.failures;
  return failure && `${getFailureTitle(batch)}. ${failure.userMessage}`;
}
