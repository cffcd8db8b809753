import { readViewport } from '@/dev/driver/read-viewport';
import { getPagePoint } from '@/dev/samples/documents/floor-layout';
import { FLOOR_PLAN_PAGE_SIZE } from '@/dev/samples/documents/floor-plan';
import { SAMPLE_JOB_IDS } from '@/dev/samples/sample-job-ids';
import type { Scene } from '@/dev/screenshots/scene';
import { toScreenPoint } from '@/lib/viewport/viewport';

export const scenes: Scene[] = [
  { name: 'jobs', hasSampleJobs: true },
  { name: 'timeline', hasSampleJobs: true, path: `/jobs/${SAMPLE_JOB_IDS.cabling}` },
  {
    name: 'markup',
    hasSampleJobs: true,
    path: `/jobs/${SAMPLE_JOB_IDS.cabling}`,
    supportsLandscape: true,
    async prepare(preview) {
      const { captures } = await preview.readRecord(SAMPLE_JOB_IDS.cabling);
      const markupId = captures.find((capture) => capture.type === 'markup')?.id;
      await preview.relaunch(`/jobs/${SAMPLE_JOB_IDS.cabling}/markup/${markupId}`);
      const viewport = await readViewport(preview.page, FLOOR_PLAN_PAGE_SIZE);
      await preview.touch.pinch(toScreenPoint(viewport, getPagePoint(0, 26)), 24, 60);
      await preview.waitForText('250%');
    },
  },
];
