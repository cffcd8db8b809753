import pLimit from 'p-limit';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { JobServices } from '@/lib/jobs/job-editor';
import type { MarkupContent } from '@/lib/markup/markup-content';

import type { CapturePage } from './flatten-markup';
import type { LoadedMarkup } from './load-markup';
import { removeMarkupDraft, writeMarkupDraft } from './markup-drafts';
import { saveMarkup } from './save-markup';

/** Changes within this time share one write. Later changes do not postpone it, so steady work is written too. */
export const DRAFT_DELAY_MS = 500;

/** Every write of one open markup. They run in order, so a late draft cannot follow a save or a discard. */
interface MarkupWriter {
  scheduleDraft(content: MarkupContent): void;
  /** Writes the scheduled draft now. After a failure, the draft stays scheduled for the next flush. */
  flushDraft(): Promise<void>;
  discardDraft(): Promise<void>;
  save(content: MarkupContent, capturePage: CapturePage): Promise<void>;
}

/** `onDraftFailure` is called for the first of each run of failed scheduled writes. */
export function createMarkupWriter(
  services: JobServices,
  jobId: string,
  markup: LoadedMarkup,
  onDraftFailure: () => void,
): MarkupWriter {
  const enqueue = pLimit(1);
  let unwrittenContent: MarkupContent | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isFailing = false;

  function cancelTimeout(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function markWritten(content: MarkupContent): void {
    if (unwrittenContent === content) unwrittenContent = undefined;
    isFailing = false;
  }

  function flushDraft(): Promise<void> {
    cancelTimeout();
    return enqueue(async () => {
      const content = unwrittenContent;
      if (content === undefined) return;
      await writeMarkupDraft(services, jobId, markup, content);
      markWritten(content);
    });
  }

  function reportFailure(): void {
    if (!isFailing) onDraftFailure();
    isFailing = true;
  }

  return {
    flushDraft,
    scheduleDraft(content) {
      unwrittenContent = content;
      timeout ??= setTimeout(() => void flushDraft().catch(reportFailure), DRAFT_DELAY_MS);
    },
    async discardDraft() {
      cancelTimeout();
      unwrittenContent = undefined;
      await enqueue(() => services.jobs.editJob(jobId, (record) => removeMarkupDraft(record, markup.id)));
    },
    async save(content, capturePage) {
      // Flattening needs the most memory of anything in the app, so the work is on disk before it starts.
      await ignoreFailure(flushDraft());
      await enqueue(async () => {
        await saveMarkup(services, jobId, markup, content, capturePage);
        markWritten(content);
      });
    },
  };
}
