import type { MarkupEditorStore } from '@/stores/markup-editor-store';

import { createRequiredContext } from './create-required-context';

export const [MarkupEditorContext, useMarkupEditor] = createRequiredContext<{
  markupId: string;
  store: MarkupEditorStore;
}>('MarkupEditorContext');
