import { readSourcePage, type OpenedSource } from '@/lib/documents/open-source-file';
import type { SourcePage } from '@/lib/documents/source-page';
import { createMarkupContent, markupContentSchema, type MarkupContent } from '@/lib/markup/markup-content';
import type { Services } from '@/lib/services/services';
import { parseStoredValue, type UnreadableReason } from '@/lib/storage/parse-stored-value';
import type { MarkupSource } from '@/lib/storage/schemas/markup';

import type { MarkupOrigin } from './markup-target';

/** A markup as the editor opened it. */
export interface LoadedMarkup {
  id: string;
  source: MarkupSource;
  sourceDocumentId?: string;
  /** Where the first save files the markup. Photographing a pin changes the active work item meanwhile. */
  workItemId?: string;
  page: SourcePage;
  content: MarkupContent;
  isRestoredDraft: boolean;
}

export type LoadMarkupResult = { status: 'ready'; markup: LoadedMarkup } | { status: UnreadableReason };

/** `openedSource` is the file of `origin.source`. Never rejects. */
export async function loadMarkup(
  { files, pdfRenderer }: Services,
  { annotationsUri, isDraft, ...origin }: MarkupOrigin,
  openedSource: OpenedSource,
): Promise<LoadMarkupResult> {
  const page = await readSourcePage({ pdfRenderer }, openedSource, origin.source.pageIndex).catch(
    () => undefined,
  );
  if (page === undefined) return { status: 'damaged' };

  let content = createMarkupContent(page.size);
  if (annotationsUri !== undefined) {
    const json = await files.readText(files.getUri(annotationsUri)).catch(() => '');
    const result = parseStoredValue(json, markupContentSchema);
    if (result.status !== 'ready') return result;
    content = result.value;
  }
  const source = { ...origin.source, pageCount: openedSource.pageCount };
  return { status: 'ready', markup: { ...origin, source, page, content, isRestoredDraft: isDraft } };
}
