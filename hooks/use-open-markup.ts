import { useRouter } from 'expo-router';

import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { findNewMarkupDraft, type NewMarkupTarget } from '@/lib/markup-storage/markup-target';

/** A saved markup or a draft, optionally centred on one annotation, or a page to start a markup on. */
export type MarkupTarget = { markupId: string; annotationId?: string } | NewMarkupTarget;

/** Returns the function that opens the editor. A page whose new markup was never saved resumes that draft. */
export function useOpenMarkup(): (target: MarkupTarget, options?: { replacesScreen: boolean }) => void {
  const router = useRouter();
  const record = useJobRecord();
  const { ids } = useServices();
  return (target, options) => {
    const markupId =
      'markupId' in target ? target.markupId : (findNewMarkupDraft(record, target)?.id ?? ids.createId());
    const href = {
      pathname: '/jobs/[jobId]/markup/[markupId]',
      params: { ...target, jobId: record.job.id, markupId },
    } as const;
    if (options?.replacesScreen) router.replace(href);
    else router.navigate(href);
  };
}
