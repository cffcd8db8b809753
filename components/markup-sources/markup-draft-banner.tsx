import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useJobRecord } from '@/context/job-context';
import { useOpenMarkup } from '@/hooks/use-open-markup';
import { getMarkupTitle } from '@/lib/captures/capture-labels';

/** Offers the latest draft back, as after a crash. */
export function MarkupDraftBanner(): ReactElement | null {
  const draft = useJobRecord().markupDrafts.at(-1);
  const openMarkup = useOpenMarkup();
  if (draft === undefined) return null;
  return (
    <Banner
      icon="file-restore-outline"
      title="Unsaved markup"
      message={getMarkupTitle(draft)}
      maxMessageLineCount={1}
      maxFontScale={MAX_FONT_SCALE.bar}
      onPress={() => openMarkup({ markupId: draft.id })}
    />
  );
}
