import type { AllocateFile, JobServices } from '@/lib/jobs/job-editor';
import { serializeMarkupContent, type MarkupContent } from '@/lib/markup/markup-content';
import { summarizeMarkup } from '@/lib/markup/summarize-markup';
import type { FileStorage } from '@/lib/services/file-storage';
import type { JobRecord } from '@/lib/storage/schemas/job-record';
import type { MarkupDraft } from '@/lib/storage/schemas/markup';

import type { LoadedMarkup } from './load-markup';

/** Writes a new annotations file, and returns the fields that a draft and a saved markup share. */
export async function writeAnnotations(
  files: FileStorage,
  allocateFile: AllocateFile,
  { id, source, sourceDocumentId }: LoadedMarkup,
  content: MarkupContent,
): Promise<Omit<MarkupDraft, 'updatedAt'>> {
  const file = allocateFile('json');
  await files.writeFile(file.uri, serializeMarkupContent(content));
  return { id, source, sourceDocumentId, annotationsUri: file.path, summary: summarizeMarkup(content) };
}

export function removeMarkupDraft(record: JobRecord, markupId: string): JobRecord {
  return { ...record, markupDrafts: record.markupDrafts.filter(({ id }) => id !== markupId) };
}

/** Replaces the markup's draft. The previous draft stays whole until the record points to the new file. */
export async function writeMarkupDraft(
  { clock, files, jobs }: JobServices,
  jobId: string,
  markup: LoadedMarkup,
  content: MarkupContent,
): Promise<void> {
  await jobs.editJobWithFiles(jobId, async (allocateFile) => {
    const fields = await writeAnnotations(files, allocateFile, markup, content);
    const draft = { ...fields, updatedAt: clock.getTimestamp() };
    return (record) => ({
      ...record,
      markupDrafts: [...removeMarkupDraft(record, markup.id).markupDrafts, draft],
    });
  });
}
