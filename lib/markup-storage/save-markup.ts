import { addCapture, updateCapture } from '@/lib/captures/capture-edits';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { MarkupContent } from '@/lib/markup/markup-content';

import { flattenMarkup, type CapturePage } from './flatten-markup';
import type { LoadedMarkup } from './load-markup';
import { removeMarkupDraft, writeAnnotations } from './markup-drafts';
import { findMarkup } from './markup-target';

/** Every file is new, and one edit swaps them in and drops the draft. A failure leaves both as they were. */
export async function saveMarkup(
  services: JobServices,
  jobId: string,
  markup: LoadedMarkup,
  content: MarkupContent,
  capturePage: CapturePage,
): Promise<void> {
  const { clock, files, jobs } = services;
  await jobs.editJobWithFiles(jobId, async (allocateFile) => {
    const savedAt = clock.getTimestamp();
    const fields = {
      ...(await writeAnnotations(files, allocateFile, markup, content)),
      ...(await flattenMarkup(services, allocateFile, markup, content, capturePage)),
    };
    return (previousRecord) => {
      const record = removeMarkupDraft(previousRecord, markup.id);
      const savedMarkup = findMarkup(record, markup.id);
      if (savedMarkup) {
        return updateCapture(record, markup.id, () => ({ ...savedMarkup, ...fields, editedAt: savedAt }));
      }
      const { workItemId } = markup;
      return addCapture(record, { ...fields, type: 'markup', jobId, workItemId, capturedAt: savedAt });
    };
  });
}
