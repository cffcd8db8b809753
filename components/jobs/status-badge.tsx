import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/components/ui/tones';
import type { JobStatus } from '@/lib/storage/schemas/job';

export const STATUS_LABELS: Record<JobStatus, string> = {
  draft: 'Draft',
  in_progress: 'In progress',
  delivered: 'Delivered',
};

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'neutral',
  in_progress: 'primary',
  delivered: 'success',
};

export function StatusBadge({ status }: { status: JobStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
