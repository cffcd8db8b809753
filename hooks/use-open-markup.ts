import { useNavigation, useRouter } from 'expo-router';

import { useJobRecord } from '@/context/job-context';
import { useServices } from '@/context/services-context';
import { findNewMarkupDraft, type NewMarkupTarget } from '@/lib/markup-storage/markup-target';

/** The editor takes the place of these, so that closing it returns to the job. */
const CHOOSER_ROUTE_NAMES = ['markup/index', 'markup/pages'];

/** A saved markup or a draft, optionally centred on one annotation, or a page to start a markup on. */
export type MarkupTarget = { markupId: string; annotationId?: string } | NewMarkupTarget;

/** Returns the function that opens the editor. A page whose new markup was never saved resumes that draft. */
export function useOpenMarkup(): (target: MarkupTarget) => void {
  const router = useRouter();
  const navigation = useNavigation();
  const record = useJobRecord();
  const { ids } = useServices();
  return (target) => {
    // The second tap of a double tap would open another editor, under another new id.
    if (!navigation.isFocused()) return;
    const markupId =
      'markupId' in target ? target.markupId : (findNewMarkupDraft(record, target)?.id ?? ids.createId());
    const href = {
      pathname: '/jobs/[jobId]/markup/[markupId]',
      params: { ...target, jobId: record.job.id, markupId },
    } as const;

    const routes = navigation.getState()?.routes ?? [];
    const chooserCount = routes.filter(({ name }) => CHOOSER_ROUTE_NAMES.includes(name)).length;
    if (chooserCount > 1) router.dismiss(chooserCount - 1);
    if (chooserCount > 0) router.replace(href);
    else router.navigate(href);
  };
}
