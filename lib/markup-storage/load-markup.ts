import type { SourcePage } from '@/lib/documents/source-page';
import { createMarkupContent, markupContentSchema, type MarkupContent } from '@/lib/markup/markup-content';
import type { FileStorage } from '@/lib/services/file-storage';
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

/** `pages` are the pages of `origin.source`. Never rejects. */
export async function loadMarkup(
  files: FileStorage,
  { annotationsUri, isDraft, ...origin }: MarkupOrigin,
  pages: readonly SourcePage[],
): Promise<LoadMarkupResult> {
  const page = pages[origin.source.pageIndex];
  if (page === undefined) return { status: 'damaged' };

  let content = createMarkupContent(page.size);
  if (annotationsUri !== undefined) {
    const json = await files.readText(files.getUri(annotationsUri)).catch(() => '');
    const result = parseStoredValue(json, markupContentSchema);
    if (result.status !== 'ready') return result;
    content = result.value;
  }
  const source = { ...origin.source, pageCount: pages.length };
  return { status: 'ready', markup: { ...origin, source, page, content, isRestoredDraft: isDraft } };
}
