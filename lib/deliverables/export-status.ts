import { formatInteger } from '@/lib/format/format-count';
import type { ExportProgress, ExportStage } from '@/lib/report/export-task';
import type { ImageQuality } from '@/lib/report/report-size';

export interface ExportStatus {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

const STAGE_LABELS: Record<ExportStage, string> = {
  checking: 'Checking the job',
  reducing: 'Shrinking picture',
  printing: 'Laying out the pages',
  writing: 'Adding picture',
  verifying: 'Checking the finished PDF',
};

/** The part of the progress bar that each stage covers. Reducing images takes most of an export that does it. */
const STAGE_RANGES: Record<ImageQuality, Record<ExportStage, [number, number]>> = {
  full: {
    checking: [0.05, 0.05],
    reducing: [0.25, 0.25],
    printing: [0.25, 0.25],
    writing: [0.5, 0.95],
    verifying: [1, 1],
  },
  email: {
    checking: [0.02, 0.02],
    reducing: [0.02, 0.8],
    printing: [0.8, 0.8],
    writing: [0.88, 0.98],
    verifying: [1, 1],
  },
};

export function getExportStatus(
  { stage, completedCount, totalCount }: ExportProgress,
  imageQuality: ImageQuality,
): ExportStatus {
  const [start, end] = STAGE_RANGES[imageQuality][stage];
  if (totalCount === 0) return { label: STAGE_LABELS[stage], fraction: start };
  return {
    label: `${STAGE_LABELS[stage]} ${formatInteger(completedCount + 1)} of ${formatInteger(totalCount)}`,
    fraction: start + ((end - start) * completedCount) / totalCount,
  };
}
